export { ExamItemScreen as default } from '@/features/exam/screens/ExamItemScreen';
