import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radii, spacing, useTheme, type ColorName, type SpacingName } from '@/theme';
import { Gradient } from './gradient';
import { Touchable, type TouchableProps } from './touchable';

const SELECTED_BORDER_WIDTH = 2;

interface HeroCardProps extends ViewProps {
  gap?: SpacingName;
}

interface CardProps extends HeroCardProps, Pick<TouchableProps, 'onPress' | 'onLongPress' | 'haptic'> {
  background?: ColorName;
  selected?: boolean;
}

export function Card({
  background = 'surface',
  gap = 'md',
  selected,
  onPress,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { gap: spacing[gap], backgroundColor: colors[background] },
    background === 'surface' && styles.raised,
    selected && styles.selected,
    style,
  ];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}

/** A card on the brand gradient. Its content uses the `onHero` colours. */
export function HeroCard({ gap = 'md', style, ...props }: HeroCardProps): ReactElement {
  return <Gradient style={[useStyles().card, { gap: spacing[gap] }, style]} {...props} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  raised: { boxShadow: shadows.card },
  selected: {
    padding: spacing.lg - SELECTED_BORDER_WIDTH,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderColor: colors.primary,
  },
}));
