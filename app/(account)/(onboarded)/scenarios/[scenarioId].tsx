export { ScenarioScreen as default } from '@/features/scenarios/screens/ScenarioScreen';
