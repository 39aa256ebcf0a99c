import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';

import { getModuleIcon } from '@/features/content/components/module-icons';

/** In display order. */
const CATEGORY_ICONS = new Map<string, LucideIcon>([
  ['Assessment', getModuleIcon('patient-assessment')],
  ['Blood gases and lung function', getModuleIcon('blood-gases')],
  ['Mechanical ventilation', getModuleIcon('ventilation')],
  ['Oxygen and equipment', getModuleIcon('oxygen-therapy')],
  ['Airway care', getModuleIcon('airway-management')],
  ['Diseases and drugs', getModuleIcon('pharmacology')],
  ['Newborns and children', getModuleIcon('neonatal-pediatric')],
  ['Heart and circulation', getModuleIcon('hemodynamics')],
  ['Emergency and surgical care', getModuleIcon('emergency-transport')],
  ['Safety and ethics', getModuleIcon('infection-control')],
  ['Planning your study', CalendarDays],
  ['Reading a question', BookOpen],
  ['Choosing an answer', ListChecks],
  ['Exam day', Timer],
]);

export function getCategoryIcon(category: string): LucideIcon {
  return CATEGORY_ICONS.get(category) ?? BookOpen;
}

/** Returns the categories of `cards` in display order. Those that an editor added come last. */
export function listCategories(cards: { category: string }[]): string[] {
  const usedCategories = new Set(cards.map((card) => card.category));
  const allCategories = new Set([...CATEGORY_ICONS.keys(), ...usedCategories]);
  return [...allCategories].filter((category) => usedCategories.has(category));
}
