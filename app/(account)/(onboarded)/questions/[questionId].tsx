export { QuestionScreen as default } from '@/features/question-browser/screens/QuestionScreen';
