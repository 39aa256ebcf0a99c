export { ScenarioListScreen as default } from '@/features/scenarios/screens/ScenarioListScreen';
