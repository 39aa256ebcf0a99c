import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Baby from 'lucide-react-native/icons/baby';
import Bandage from 'lucide-react-native/icons/bandage';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Droplets from 'lucide-react-native/icons/droplets';
import Gauge from 'lucide-react-native/icons/gauge';
import GitFork from 'lucide-react-native/icons/git-fork';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';

const MODULE_ICONS: Record<string, LucideIcon> = {
  'patient-assessment': Stethoscope,
  'blood-gases': Droplets,
  ventilation: Activity,
  'oxygen-therapy': Wind,
  'airway-management': GitFork,
  pharmacology: Pill,
  'pulmonary-function': Gauge,
  'neonatal-pediatric': Baby,
  hemodynamics: HeartPulse,
  ethics: Scale,
  'infection-control': ShieldCheck,
  equipment: Wrench,
  calculations: Calculator,
  'airway-clearance': Vibrate,
  'perioperative-trauma': Bandage,
  'disease-management': ClipboardList,
  'sleep-disorders': Moon,
  'emergency-transport': Ambulance,
};

export function getModuleIcon(moduleId: string): LucideIcon {
  return MODULE_ICONS[moduleId] ?? BookOpen;
}
