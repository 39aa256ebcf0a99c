export { ExamSetupScreen as default } from '@/features/exam/screens/ExamSetupScreen';
