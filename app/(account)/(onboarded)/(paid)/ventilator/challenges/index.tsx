export { ChallengeListScreen as default } from '@/features/ventilator/screens/ChallengeListScreen';
