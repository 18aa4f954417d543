import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { AssessmentItemDto } from '@/api/generated/api.schemas';
import { Card, HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Text } from '@/components/text';
import { createStyles, spacing } from '@/theme';

// Below this height, smaller type keeps the answer scale on the screen.
const MIN_WINDOW_HEIGHT_FOR_LARGE_TYPE = 800;

export function SituationCard({ item }: { item: AssessmentItemDto }): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isWindowShort = height / fontScale < MIN_WINDOW_HEIGHT_FOR_LARGE_TYPE;
  const gap = isWindowShort ? 'xs' : 'md';
  return (
    <View aria-live="polite">
      <HeroCard gap={gap} style={[!isWindowShort && styles.largePadding, styles.situation]}>
        <IconText icon="people-outline" variant="label" color="brandMint">
          The situation
        </IconText>
        <Text variant={isWindowShort ? 'heading' : 'title'} color="onHero">
          {item.situation}
        </Text>
      </HeroCard>
      <Card gap={gap} style={[!isWindowShort && styles.largePadding, styles.response]}>
        <IconText icon="chatbubble-outline" variant="label" color="primary">
          One response
        </IconText>
        <Text variant={isWindowShort ? 'subheading' : 'heading'}>“{item.response}”</Text>
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  largePadding: { padding: spacing.xl },
  situation: { paddingBottom: spacing.xxl + spacing.lg },
  response: { marginTop: -spacing.xxl, marginHorizontal: spacing.md, boxShadow: shadows.floating },
}));
