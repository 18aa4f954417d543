import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOffline } from '@/lib/use-is-offline';
import { getHitSlop, radii, spacing, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANTS = {
  action: { foreground: 'onAction', background: 'action' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primarySoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  success: { foreground: 'onPrimary', background: 'success' },
  light: { foreground: 'onAccent', background: 'onHero' },
  hero: { foreground: 'onHero', background: 'heroRaised' },
  link: { foreground: 'primary' },
} satisfies Record<string, ButtonColors>;

const HEIGHTS = { large: 52, medium: 44, small: 36 };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  trailingIcon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Marks a write: the button is disabled while offline. */
  requiresNetwork?: boolean;
  /** Shares the width of a row equally with its siblings. */
  flex?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'action',
  size = variant === 'link' ? 'medium' : 'large',
  icon,
  trailingIcon,
  loading = false,
  disabled = false,
  requiresNetwork = false,
  flex,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresNetwork && isOffline);
  const enabledColors: ButtonColors = VARIANTS[variant];
  const { foreground, background }: ButtonColors = isDisabled
    ? { foreground: 'textSecondary', background: enabledColors.background && 'surfaceMuted' }
    : enabledColors;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={isDisabled || loading}
      onPress={onPress}
      haptic="impact"
      hitSlop={getHitSlop(HEIGHTS[size])}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size] },
        background && { backgroundColor: colors[background], paddingHorizontal: spacing.lg },
        flex && styles.flex,
        style,
      ]}
    >
      {loading && <ActivityIndicator size="small" color={colors[foreground]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant={size === 'large' ? 'subheading' : 'label'} color={foreground} align="center">
        {label}
      </Text>
      {trailingIcon && !loading && <Icon name={trailingIcon} size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 44,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  flex: { flex: 1 },
});
