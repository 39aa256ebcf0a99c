import type { BlueprintSection } from '@/api/types';
import { RadioCard, RadioGroup } from '@/components/ui/RadioCard';
import { useProfile } from '@/features/profile/hooks/use-profile';
import { EXAM_BLUEPRINTS } from '@/lib/exam-blueprints';
import { BLUEPRINT_SECTION_LABELS, BLUEPRINT_SECTIONS } from '@/lib/labels';

const SECTION_DESCRIPTIONS: Record<BlueprintSection, string> = {
  I: 'Assess, test and interpret',
  II: 'Equipment and infection control',
  III: 'Start and adjust therapy',
  DCJ: 'Decide the next step in a case',
};

interface SectionPickerProps {
  value: BlueprintSection;
  onChange: (section: BlueprintSection) => void;
}

/** Offers the blueprint sections of the student's exam. */
export function SectionPicker({ value, onChange }: SectionPickerProps) {
  const { sectionWeights } = EXAM_BLUEPRINTS[useProfile().track];

  return (
    <RadioGroup label="Exam section">
      {BLUEPRINT_SECTIONS.filter((section) => sectionWeights[section] > 0).map((section) => (
        <RadioCard
          key={section}
          title={BLUEPRINT_SECTION_LABELS[section]}
          description={SECTION_DESCRIPTIONS[section]}
          isSelected={section === value}
          onPress={() => onChange(section)}
        />
      ))}
    </RadioGroup>
  );
}
