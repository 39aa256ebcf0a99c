import dayjs from 'dayjs';

import type { DateTimePickerProps } from '@/services/app-services';
import { useTheme } from '@/theme/theme';
import { radii, spacing } from '@/theme/tokens';

export function PreviewDateTimePicker({
  label,
  mode,
  value,
  minimumDate,
  onChange,
}: DateTimePickerProps) {
  const { colors } = useTheme();
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';

  function handleChange(text: string) {
    const date = dayjs(mode === 'date' ? text : `${dayjs(value).format('YYYY-MM-DD')}T${text}`);
    if (text !== '' && date.isValid()) onChange(date.toDate());
  }

  return (
    <input
      aria-label={label}
      type={mode}
      defaultValue={dayjs(value).format(format)}
      min={minimumDate && dayjs(minimumDate).format(format)}
      max={mode === 'date' ? '2099-12-31' : undefined}
      onChange={({ target }) => target.validity.valid && handleChange(target.value)}
      style={{
        padding: spacing.md,
        font: 'inherit',
        color: colors.text,
        background: colors.surface,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radii.control,
      }}
    />
  );
}
