export { FormulaCalculatorScreen as default } from '@/features/formulas/screens/FormulaCalculatorScreen';
