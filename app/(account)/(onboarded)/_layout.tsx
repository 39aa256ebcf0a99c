export { OnboardedLayout as default } from '@/providers/OnboardedLayout';
