import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Column, Row } from './layout';

export interface IllustrationProps {
  icon: IconName;
  /** The round badge on the card's corner. */
  badgeIcon?: IconName;
  /** A grey card, for errors and the offline state. */
  muted?: boolean;
  /** Replaces the card's bottom row, such as with avatars. */
  detail?: ReactNode;
}

/** A stack of cards on a disc: the picture of empty and error states. */
export function Illustration({ icon, badgeIcon, muted = false, detail }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardColor: ColorName = muted ? 'surface' : 'jobCard';
  const line = [styles.line, { backgroundColor: colors[muted ? 'surfaceMuted' : 'jobCardRaised'] }];
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.disc, muted && styles.mutedDisc]} />
      <View style={styles.backCard} />
      <View style={[styles.card, { backgroundColor: colors[cardColor] }]}>
        <Row gap="md">
          <IconTile icon={icon} tone="hero" size={44} />
          <Column flex gap="sm">
            <View style={[line, { width: '75%' }]} />
            <View style={[line, { width: '50%' }]} />
          </Column>
        </Row>
        {detail ?? (
          <Row>
            {[56, 72, 40].map((width) => (
              <View key={width} style={[line, { width, height: 24 }]} />
            ))}
          </Row>
        )}
      </View>
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon name={badgeIcon} size={24} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { width: 292, height: 228, alignItems: 'center', alignSelf: 'center' },
  disc: { width: 228, height: 228, borderRadius: radii.pill, backgroundColor: colors.primarySoft },
  mutedDisc: { backgroundColor: colors.surfaceMuted },
  backCard: {
    position: 'absolute',
    top: 44,
    width: 224,
    height: 60,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  card: {
    position: 'absolute',
    top: 60,
    width: 264,
    height: 132,
    justifyContent: 'space-between',
    padding: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  line: { height: 12, borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 17,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
