import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AdaptiveRow, Column } from '@/components/layout';
import { Text } from '@/components/text';
import { createStyles, spacing } from '@/theme';

export const HERO_PICTURE_SIZE = 56;
const MAX_LARGE_NAME_LENGTH = 24;

interface HeroHeadingProps {
  name: string;
  picture: ReactNode;
  pictureRadius: number;
}

/** A person's or company's picture and name on the gradient. The frame keeps a dark picture visible on it. */
export function HeroHeading({
  name,
  picture,
  pictureRadius,
  children,
}: PropsWithChildren<HeroHeadingProps>): ReactElement {
  const styles = useStyles();
  return (
    <AdaptiveRow gap="md">
      <View style={[styles.frame, { borderRadius: pictureRadius }]}>{picture}</View>
      <Column flex gap="xxs">
        <Text variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'} color="onHero" role="heading">
          {name}
        </Text>
        {children}
      </Column>
    </AdaptiveRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { padding: spacing.xxs, backgroundColor: colors.heroRaised },
}));
