export { PracticePlayerScreen as default } from '@/features/practice/screens/PracticePlayerScreen';
