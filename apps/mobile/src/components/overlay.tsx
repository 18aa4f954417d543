import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durations, useEasedValue, useTheme } from '@/theme';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called on Android's back button and on a tap outside the content. */
  onDismiss: () => void;
}

/** A modal layer with a scrim, shown for as long as it is mounted. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useEasedValue(1, durations.transition);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // No native animation: iOS drops a modal that opens while another is still animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {children}
    </Modal>
  );
}
