export { AccountLayout as default } from '@/providers/AccountLayout';
