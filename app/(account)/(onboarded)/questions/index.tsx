export { QuestionBrowserScreen as default } from '@/features/question-browser/screens/QuestionBrowserScreen';
