import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getErrorMessage } from '@/lib/error-messages';
import { isRejectedRequest, type ApiError } from '@/lib/errors';
import { spacing, type Tone } from '@/theme';
import { Button, type ButtonProps } from './button';
import { IconTile } from './icon-tile';
import { Illustration, type IllustrationProps } from './illustration';
import { Column } from './layout';
import { Text } from './text';

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 700;

interface EmptyStateProps extends IllustrationProps {
  title: string;
  message: string;
  action?: ButtonProps;
  footnote?: string;
  /** The tone of the icon that replaces the illustration. */
  tone?: Tone;
  /** Shows an icon instead of the illustration, for a state below other content. Short windows always do. */
  compact?: boolean;
}

export function EmptyState({
  title,
  message,
  action,
  footnote,
  tone = 'primary',
  compact = false,
  ...illustration
}: EmptyStateProps): ReactElement {
  const isWindowShort = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION;
  const isDense = compact && isWindowShort;
  return (
    <View style={[styles.container, isDense && styles.dense]}>
      {compact || isWindowShort ? (
        <IconTile
          icon={illustration.icon}
          tone={illustration.muted ? 'neutral' : tone}
          size={isDense ? 48 : 72}
          round
        />
      ) : (
        <Illustration {...illustration} />
      )}
      <Column gap="sm">
        <Text variant={compact ? 'heading' : 'title'} role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size={isDense ? 'medium' : 'large'} style={styles.action} {...action} />}
      {footnote ? (
        <Text variant="caption" color="textSecondary" align="center">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const REJECTION_MESSAGES: Record<string, string> = {
  not_found: 'It may have been removed.',
  // A read fails validation only when a link holds a malformed id.
  validation_failed: 'This link doesn’t work.',
};

function RejectedState({ error, compact }: { error: ApiError; compact?: boolean }): ReactElement {
  const navigation = useContext(NavigationContext);
  const canGoBack = !compact && navigation?.getState().type === 'stack' && navigation.canGoBack();
  return (
    <EmptyState
      muted
      compact={compact}
      icon="eye-off-outline"
      title="Not available"
      message={REJECTION_MESSAGES[error.code] ?? getErrorMessage(error)}
      action={canGoBack ? { label: 'Go back', variant: 'secondary', onPress: navigation.goBack } : undefined}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactElement {
  if (isRejectedRequest(error)) return <RejectedState error={error} compact={compact} />;
  return (
    <EmptyState
      muted
      compact={compact}
      icon="warning-outline"
      badgeIcon="refresh"
      title="Couldn’t load this"
      message="The problem is on our side."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

export function OfflineState({ compact }: { compact?: boolean }): ReactElement {
  return (
    <EmptyState
      muted
      compact={compact}
      icon="cloud-offline-outline"
      badgeIcon="wifi"
      title="No connection"
      message="This isn’t saved on your phone yet. It will load as soon as you reconnect."
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  dense: { gap: spacing.md, paddingVertical: spacing.xs },
  action: { alignSelf: 'stretch' },
});
