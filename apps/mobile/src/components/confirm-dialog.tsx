import { useEffect, useId, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { createStyles, radii, spacing } from '@/theme';
import { Button } from './button';
import { Column } from './layout';
import { Overlay } from './overlay';
import { Text } from './text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmState {
  request: (ConfirmOptions & { resolve: (isConfirmed: boolean) => void }) | null;
  /** Mounted hosts, outermost first. The last one shows the dialog, so that it opens above any sheet. */
  hostIds: string[];
}

const useConfirmStore = create<ConfirmState>(() => ({ request: null, hostIds: [] }));

function settleRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}

/** Returns a function that opens the dialog and resolves to whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return requestConfirmation;
}

/** Closes the open dialog, if any, as if the user had cancelled. */
export function dismissConfirmation(): void {
  settleRequest(false);
}

export function ConfirmDialogHost(): ReactElement | null {
  const styles = useStyles();
  const hostId = useId();
  const request = useConfirmStore((state) => (state.hostIds.at(-1) === hostId ? state.request : null));

  useEffect(() => {
    useConfirmStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => {
      useConfirmStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
      if (useConfirmStore.getState().hostIds.length === 0) settleRequest(false);
    };
  }, [hostId]);

  if (!request) return null;
  return (
    <Overlay label={request.title} onDismiss={() => settleRequest(false)}>
      <View style={styles.container}>
        <View role="alertdialog" aria-label={request.title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text variant="title" role="heading">
              {request.title}
            </Text>
            <Text color="textSecondary">{request.message}</Text>
          </ScrollView>
          <Column gap="xs">
            <Button
              label={request.confirmLabel}
              variant={request.destructive ? 'danger' : 'action'}
              onPress={() => settleRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="link"
              size="large"
              onPress={() => settleRequest(false)}
            />
          </Column>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm },
}));
