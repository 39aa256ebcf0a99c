export { TipsScreen as default } from '@/features/library/screens/TipsScreen';
