export { PaidLayout as default } from '@/features/billing/components/PaidLayout';
