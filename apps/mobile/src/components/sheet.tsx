import { NavigationContext } from '@react-navigation/native';
import { useContext, useSyncExternalStore, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, durations, radii, spacing, useEasedValue } from '@/theme';
import { ConfirmDialogHost } from './confirm-dialog';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';
import { ToastHost } from './toast-host';
import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

export interface SheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

function SheetPanel({ title, subtitle, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollRef, contentRef } = useScrollToFocusedInput();
  const progress = useEasedValue(1, durations.transition);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: `${(1 - progress.get()) * 100}%` }] }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.md }]}
    >
      <Animated.View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, slideStyle]}>
        <Row style={styles.header}>
          <Column flex>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <IconButton icon="close" label="Close" background="background" onPress={onClose} />
        </Row>
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View ref={contentRef} collapsable={false} style={styles.content}>
            {children}
          </View>
        </ScrollView>
        {footer ? (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Like `useIsFocused`, and also usable outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const unsubscribers = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}

/** Hides while another screen, such as Plans, is above its own, and returns with it. Keep form state in the parent. */
export function Sheet(props: SheetProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  if (!props.visible || !isScreenFocused) return null;
  // The overlay covers the root hosts, so the sheet mounts its own.
  return (
    <Overlay label={props.title} onDismiss={props.onClose}>
      <SheetPanel {...props} />
      <ConfirmDialogHost />
      <ToastHost />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingLeft: spacing.xl, paddingRight: spacing.lg },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
