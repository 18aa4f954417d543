import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { radii, spacing, useTheme } from '@/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, value, minimumDate, onChange }: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();

  function handleChange(text: string): void {
    const date = parse(text, INPUT_FORMATS[mode], value);
    if (!isValid(date)) return;
    onChange(mode === 'date' ? set(date, { hours: value.getHours(), minutes: value.getMinutes() }) : date);
  }

  return (
    <input
      key={mode}
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      min={minimumDate && format(minimumDate, INPUT_FORMATS[mode])}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        padding: spacing.md,
        border: 0,
        borderRadius: radii.medium,
        background: colors.background,
        colorScheme: scheme,
        fontSize: 16,
      }}
    />
  );
}
