export { ExamReviewScreen as default } from '@/features/exam/screens/ExamReviewScreen';
