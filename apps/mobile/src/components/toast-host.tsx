import { useEffect, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { transferVisibleToast, type ToastAction } from '@/lib/toast';
import { createStyles, radii, spacing, useIsTextLarge } from '@/theme';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { AdaptiveRow, Column } from './layout';
import { HEADER_HEIGHT } from './screen-header';
import { Text } from './text';

interface ToastCardProps extends ToastConfigParams<{ action?: ToastAction }> {
  icon: IconName;
  tone: 'success' | 'danger' | 'primary';
}

function ToastCard({
  icon,
  tone,
  text1,
  text2,
  isVisible,
  hide,
  props: { action },
}: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  if (!isVisible) return null;
  return (
    <AdaptiveRow gap="md" style={styles.toast}>
      {!isTextLarge && <IconTile icon={icon} tone={tone} size={36} round />}
      <Column flex>
        <Text variant="label" color="onHero" role="alert">
          {text1}
        </Text>
        {text2 ? (
          <Text variant="caption" color="onHeroSecondary" numberOfLines={3}>
            {text2}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Button
          variant="light"
          size="small"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </AdaptiveRow>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard icon="checkmark" tone="success" {...params} />,
  error: (params) => <ToastCard icon="alert" tone="danger" {...params} />,
  info: (params) => <ToastCard icon="notifications" tone="primary" {...params} />,
};

export function ToastHost(): ReactElement {
  useEffect(() => transferVisibleToast, []);
  // Below the header, so that a toast never covers Back.
  const topOffset = useSafeAreaInsets().top + HEADER_HEIGHT + spacing.xs;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.heroRaised,
    backgroundColor: colors.heroStart,
    boxShadow: shadows.floating,
  },
}));
