import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNoteText } from '@/features/questions/hooks/use-note-text';

export function NoteSection({ questionId }: { questionId: string }) {
  const { data: noteText } = useNoteText(questionId);
  if (!noteText) return null;

  return (
    <Section title="Your note">
      <Card>
        <Text selectable>{noteText}</Text>
      </Card>
    </Section>
  );
}
