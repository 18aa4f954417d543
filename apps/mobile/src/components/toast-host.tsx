import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { transferVisibleToast, type ToastAction } from '@/lib/toast';
import { createStyles, radii, spacing } from '@/theme';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column } from './layout';
import { HEADER_HEIGHT } from './screen-header';
import { MaxFontScaleContext, Text } from './text';

const TOAST_MAX_FONT_SCALE = 1.4;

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
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <IconTile icon={icon} tone={tone} size={36} round />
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
    </View>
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
  return (
    <MaxFontScaleContext value={TOAST_MAX_FONT_SCALE}>
      <Toast config={TOAST_CONFIG} topOffset={topOffset} />
    </MaxFontScaleContext>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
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
