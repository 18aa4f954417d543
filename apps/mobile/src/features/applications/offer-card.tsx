import type { ReactElement } from 'react';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { AdaptiveRow, Column, Divider } from '@/components/layout';
import { Text } from '@/components/text';

export function OfferCard({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <HeroCard>
      <AdaptiveRow gap="md">
        <IconTile icon="ribbon" tone="success" size={56} round />
        <Column flex gap="xxs">
          <Text variant="title" color="onHero" role="heading">
            {title}
          </Text>
          <Text color="onHeroSecondary">{message}</Text>
        </Column>
      </AdaptiveRow>
      <Divider color="heroRaised" />
      <IconText icon="shield-checkmark-outline" color="onHeroSecondary" iconColor="brandMint">
        Never pay a fee to accept a job.
      </IconText>
    </HeroCard>
  );
}
