export { PracticeItemScreen as default } from '@/features/practice/screens/PracticeItemScreen';
