import { format } from 'date-fns/format';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import { changeApplicationStatusBodyInterviewLocationMax as MAX_LOCATION_LENGTH } from '@/api/generated/limits/applications';
import { Field, useInputBoxStyles } from '@/components/field';
import { Icon, type IconName } from '@/components/icon';
import { AdaptiveRow } from '@/components/layout';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { Touchable } from '@/components/touchable';
import { formatTime } from '@/lib/format-date';
import type { DecisionValues } from './decision-form';

type PickerMode = DateTimePickerProps['mode'];

const VENUE_OPTIONS = [
  { value: 'meetingUrl', label: 'Video call' },
  { value: 'location', label: 'In person' },
] as const;

const START_PARTS: { mode: PickerMode; label: string; icon: IconName; formatValue: (start: Date) => string }[] = [
  { mode: 'date', label: 'Date', icon: 'calendar-outline', formatValue: (start) => format(start, 'EEE d MMM') },
  { mode: 'time', label: 'Time', icon: 'time-outline', formatValue: formatTime },
];

function StartField({ control }: { control: Control<DecisionValues> }): ReactElement {
  const { DateTimePicker } = useAdapters();
  const boxStyles = useInputBoxStyles();
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const [openMode, setOpenMode] = useState<PickerMode>();
  const start = new Date(field.value);

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? undefined : mode);
  }

  return (
    <Field label="When" error={fieldState.error?.message}>
      <AdaptiveRow align="stretch">
        {START_PARTS.map(({ mode, label, icon, formatValue }) => (
          <Touchable
            key={mode}
            aria-label={`${label}: ${formatValue(start)}`}
            aria-expanded={mode === openMode}
            onPress={() => togglePicker(mode)}
            style={[
              boxStyles.box,
              { flex: 1 },
              mode === openMode && boxStyles.focused,
              fieldState.invalid && boxStyles.invalid,
            ]}
          >
            <Icon name={icon} color="textSecondary" />
            <Text>{formatValue(start)}</Text>
          </Touchable>
        ))}
      </AdaptiveRow>
      {openMode && (
        <DateTimePicker
          mode={openMode}
          value={start}
          minimumDate={openMode === 'date' ? new Date() : undefined}
          onChange={(date) => field.onChange(startOfMinute(date).toISOString())}
          onClose={() => setOpenMode(undefined)}
        />
      )}
    </Field>
  );
}

export function InterviewFields({ control }: { control: Control<DecisionValues> }): ReactElement {
  const { field: venue } = useController({ control, name: 'venueField' });
  return (
    <>
      <StartField control={control} />
      <SegmentedControl options={VENUE_OPTIONS} value={venue.value} onChange={venue.onChange} />
      {venue.value === 'meetingUrl' ? (
        <FormTextField
          key="meetingUrl"
          control={control}
          name="meetingUrl"
          label="Meeting link"
          icon="link-outline"
          placeholder="Paste the link"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <FormTextField
          key="location"
          control={control}
          name="location"
          label="Address"
          icon="location-outline"
          placeholder="Building, street and city"
          autoComplete="street-address"
          characterLimit={MAX_LOCATION_LENGTH}
        />
      )}
    </>
  );
}
