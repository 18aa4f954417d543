import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { durations, useEasedValue, useTheme, type ColorName } from '@/theme';
import { Text } from './text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING_SIZES = {
  36: { strokeWidth: 3, variant: 'label' },
  40: { strokeWidth: 4, variant: 'label' },
  56: { strokeWidth: 4, variant: 'heading' },
  68: { strokeWidth: 6, variant: 'heading' },
  104: { strokeWidth: 8, variant: 'display' },
} as const;

interface ScoreRingProps {
  /** 0–100 */
  value: number;
  /** The text alternative, such as "86% match". */
  label: string;
  size?: keyof typeof RING_SIZES;
  showsPercent?: boolean;
  color?: ColorName;
  trackColor?: ColorName;
  /** Replaces the number in the centre. */
  children?: ReactNode;
}

export function ScoreRing({
  value,
  label,
  size = 56,
  showsPercent = false,
  color = 'success',
  trackColor = 'surfaceMuted',
  children,
}: ScoreRingProps): ReactElement {
  const { colors } = useTheme();
  const { strokeWidth, variant } = RING_SIZES[size];
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const fraction = useEasedValue(value / 100, durations.reveal);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));

  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {value > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <Text
          variant={variant}
          allowFontScaling={false}
          style={showsPercent && size === 56 && value === 100 && styles.threeDigits}
        >
          {value}
          {showsPercent && (
            <Text variant="caption" allowFontScaling={false}>
              %
            </Text>
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  threeDigits: { fontSize: 15 },
});
