export { VentilatorLabScreen as default } from '@/features/ventilator/screens/VentilatorLabScreen';
