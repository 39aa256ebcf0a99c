export { FormulaDrillScreen as default } from '@/features/formulas/screens/FormulaDrillScreen';
