export { MixedSetupScreen as default } from '@/features/practice/screens/MixedSetupScreen';
