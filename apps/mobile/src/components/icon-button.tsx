import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '@/lib/use-is-offline';
import { createStyles, MIN_TOUCH_SIZE, radii, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName | 'none';
  hasDot?: boolean;
  disabled?: boolean;
  requiresNetwork?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background = 'surface',
  hasDot = false,
  disabled = false,
  requiresNetwork = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isDisabled = disabled || (requiresNetwork && isOffline);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      haptic="selection"
      style={[
        styles.button,
        background !== 'none' && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
  dot: {
    position: 'absolute',
    top: 9,
    right: 9,
    width: 11,
    height: 11,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
