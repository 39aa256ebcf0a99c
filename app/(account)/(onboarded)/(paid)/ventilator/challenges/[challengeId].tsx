export { ChallengeScreen as default } from '@/features/ventilator/screens/ChallengeScreen';
