export { ReferenceCardScreen as default } from '@/features/library/screens/ReferenceCardScreen';
