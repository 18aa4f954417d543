import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '@/theme';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface MarkProps {
  checked: boolean;
}

/** The mark alone. The control that contains it carries the role and the checked state. */
export function CheckboxMark({ checked, round = false }: MarkProps & { round?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

export function RadioMark({ checked }: MarkProps): ReactElement {
  return <CheckboxMark checked={checked} round />;
}

interface SelectionRowProps extends MarkProps, Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  onChange: (checked: boolean) => void;
}

export function RadioRow({ checked, onChange, ...props }: SelectionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      haptic="selection"
      onPress={() => onChange(true)}
      trailing={<RadioMark checked={checked} />}
      {...props}
    />
  );
}

export function SwitchRow({ checked, onChange, ...props }: SelectionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      haptic="selection"
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.trackOn, props.disabled && styles.disabled]}>
          <View style={[styles.thumb, checked && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  round: { borderRadius: radii.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.45 },
}));
