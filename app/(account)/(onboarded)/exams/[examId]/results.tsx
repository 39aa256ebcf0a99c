export { ExamResultsScreen as default } from '@/features/exam/screens/ExamResultsScreen';
