import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatNumber } from '@/lib/format-number';
import { getHitSlop, radii, spacing, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CHIP_HEIGHT = 36;
const CHIP_HIT_SLOP = getHitSlop(CHIP_HEIGHT);

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The idle fill. Use `background` inside a card or a sheet. */
  background?: ColorName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  count,
  icon,
  trailingIcon,
  background = 'surface',
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = selected ? 'onAction' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? (count === undefined ? label : `${label} ${count}`)}
      aria-selected={selected}
      onPress={onPress}
      haptic="selection"
      hitSlop={CHIP_HIT_SLOP}
      style={[styles.chip, { backgroundColor: colors[selected ? 'action' : background] }]}
    >
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text variant="label" color={foreground} numberOfLines={1}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" color={selected ? 'onAction' : 'textSecondary'}>
          {formatNumber(count)}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </Touchable>
  );
}

/** Scrolls horizontally, out to the screen edges of a page with the standard side margin. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    maxWidth: 280,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  // The vertical padding keeps the chips' hit slop inside the scroll view, which clips touches.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -CHIP_HIT_SLOP },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: CHIP_HIT_SLOP },
});
