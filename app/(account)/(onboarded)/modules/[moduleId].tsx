export { ModuleSetupScreen as default } from '@/features/practice/screens/ModuleSetupScreen';
