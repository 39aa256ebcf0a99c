export { ExamPlayerScreen as default } from '@/features/exam/screens/ExamPlayerScreen';
