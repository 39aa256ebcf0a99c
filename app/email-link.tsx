export { EmailLinkScreen as default } from '@/features/auth/screens/EmailLinkScreen';
