import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHitSlop, radii, spacing, TONES, useTheme, type ColorName, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const HEIGHTS = { small: 28, large: 36 };

const TAG_TONES = {
  ...TONES,
  solidAccent: { foreground: 'onAccent', background: 'accent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

interface TagProps {
  label: string;
  tone?: Tone | 'solidAccent';
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  trailingIcon?: IconName;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Tag({
  label,
  tone = 'primary',
  size = 'small',
  icon,
  trailingIcon,
  onPress,
  accessibilityLabel = label,
}: TagProps): ReactElement {
  const { foreground, background } = TAG_TONES[tone];
  const style = [styles.tag, { minHeight: HEIGHTS[size], backgroundColor: useTheme().colors[background] }];
  const content = (
    <>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      haptic="selection"
      hitSlop={getHitSlop(HEIGHTS[size])}
      style={style}
    >
      {content}
    </Touchable>
  );
}

interface PointsBadgeProps extends Omit<TagProps, 'tone' | 'trailingIcon'> {
  quiet?: boolean;
}

/** Amber is reserved for points and rank. */
export function PointsBadge({ icon = 'star', quiet = false, ...props }: PointsBadgeProps): ReactElement {
  return <Tag icon={icon} tone={quiet ? 'accent' : 'solidAccent'} {...props} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.card,
  },
});
