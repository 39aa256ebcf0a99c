export { DeckScreen as default } from '@/features/flashcards/screens/DeckScreen';
