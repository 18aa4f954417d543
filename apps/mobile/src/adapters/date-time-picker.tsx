import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '@/theme';

/** A picker is open for as long as it is mounted. It changes only the part of `value` that `mode` names. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when a picker that is a dialog has closed. */
  onClose: () => void;
}

// The library's component reopens the dialog whenever a callback changes, which would discard the user's choice.
function AndroidDialogPicker({ mode, value, minimumDate, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
    }),
  );
  useEffect(() => openDialog(), [mode]);
  return null;
}

function IosInlinePicker({ mode, value, minimumDate, onChange }: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <NativeDateTimePicker
      key={mode}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      themeVariant={scheme}
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const DeviceDateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'android' ? AndroidDialogPicker : IosInlinePicker;
