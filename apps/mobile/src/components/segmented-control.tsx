import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, useIsTextLarge } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isTextLarge && styles.contentWidth, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="label" color={isSelected ? 'primary' : 'textSecondary'}>
                {option.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: 36,
    borderRadius: radii.card - spacing.xs,
  },
  contentWidth: { flexBasis: 'auto', paddingHorizontal: spacing.sm },
  // The dark theme's surface is darker than the track.
  selected: { backgroundColor: colors.surface, ...(scheme === 'dark' && { boxShadow: `0 0 0 1px ${colors.outline}` }) },
}));
