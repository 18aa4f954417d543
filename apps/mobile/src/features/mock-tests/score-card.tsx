import type { PropsWithChildren, ReactElement } from 'react';
import { HeroCard } from '@/components/card';
import { AdaptiveRow, Column } from '@/components/layout';
import { ScoreRing } from '@/components/score-ring';
import { SkeletonPage } from '@/components/skeleton';
import { Text } from '@/components/text';

interface ScoreCardProps extends PropsWithChildren {
  /** Null before the first attempt. */
  score: number | null;
  title: string;
  message: string;
}

export function ScoreCard({ score, title, message, children }: ScoreCardProps): ReactElement {
  return (
    <HeroCard>
      <AdaptiveRow gap="lg">
        <ScoreRing
          size={104}
          value={score ?? 0}
          label={score === null ? 'No score yet' : `Score ${score} of 100`}
          color="brandMint"
          trackColor="heroRaised"
        >
          <Text variant="display" color="onHero" allowFontScaling={false}>
            {score ?? '–'}
          </Text>
          <Text variant="caption" color="onHeroSecondary" allowFontScaling={false}>
            of 100
          </Text>
        </ScoreRing>
        <Column flex gap="sm">
          <Column gap="xxs">
            <Text variant="title" color="onHero" role="heading">
              {title}
            </Text>
            <Text color="onHeroSecondary">{message}</Text>
          </Column>
          {children}
        </Column>
      </AdaptiveRow>
    </HeroCard>
  );
}

/** The loading state of a page that opens with a `ScoreCard`. */
export function ScoreCardSkeleton(): ReactElement {
  return <SkeletonPage cardHeight={136} />;
}
