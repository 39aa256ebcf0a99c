export { ExamHistoryScreen as default } from '@/features/exam/screens/ExamHistoryScreen';
