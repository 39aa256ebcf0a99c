export { MilestonesScreen as default } from '@/features/progress/screens/MilestonesScreen';
