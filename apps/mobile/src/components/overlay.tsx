import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { durations, useEasedValue, useTheme } from '@/theme';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called on Android's back button, on VoiceOver's escape gesture and on a tap outside the content. */
  onDismiss: () => void;
}

/**
 * Replaces `Modal` on iOS, where it presents a view controller. UIKit ignores a presentation that starts during a
 * dismissal, and dismisses only the inner one of two nested modals that close together.
 */
function WindowLayer({ label, onDismiss, children }: OverlayProps): ReactElement {
  // The keyboard of a field below the layer would cover the layer's buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <View collapsable={false} aria-label={label} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalLayer({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

const Layer = Platform.OS === 'ios' ? WindowLayer : ModalLayer;

/** A modal layer with a scrim, shown for as long as it is mounted. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useEasedValue(1, durations.transition);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Layer label={label} onDismiss={onDismiss}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      {children}
    </Layer>
  );
}
