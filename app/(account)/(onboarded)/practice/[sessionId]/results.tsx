export { PracticeResultsScreen as default } from '@/features/practice/screens/PracticeResultsScreen';
