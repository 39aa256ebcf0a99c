import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { useIsLargeText } from '@/theme/use-is-large-text';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const isLargeText = useIsLargeText();

  return (
    <TextField
      label={label}
      isLabelHidden
      role="searchbox"
      placeholder={isLargeText ? 'Search' : label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
