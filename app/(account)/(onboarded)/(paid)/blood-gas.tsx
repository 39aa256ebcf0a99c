export { BloodGasScreen as default } from '@/features/blood-gas/screens/BloodGasScreen';
