export { DeckListScreen as default } from '@/features/flashcards/screens/DeckListScreen';
