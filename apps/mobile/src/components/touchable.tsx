import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { playHaptic, type HapticName } from '@/lib/haptics';
import { PRESSED_SCALE } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  haptic?: HapticName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] };

/** The base of every control: a role, pressed feedback and an optional haptic. */
export function Touchable({ role = 'button', haptic, onPress, style, ...props }: TouchableProps): ReactElement {
  function handlePress(): void {
    if (haptic) playHaptic(haptic);
    onPress?.();
  }
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
