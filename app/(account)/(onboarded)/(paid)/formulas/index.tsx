export { FormulasScreen as default } from '@/features/formulas/screens/FormulasScreen';
