import Flag from 'lucide-react-native/icons/flag';

import { IconButton } from '@/components/ui/IconButton';

export function FlagButton({ isFlagged, onPress }: { isFlagged: boolean; onPress: () => void }) {
  if (isFlagged)
    return (
      <IconButton icon={Flag} label="Remove flag" color="warning" fill="accent" onPress={onPress} />
    );
  return <IconButton icon={Flag} label="Flag question" color="textMuted" onPress={onPress} />;
}
