import type { ReactElement } from 'react';
import type { AssessmentResultDto, Trait } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { IconText } from '@/components/icon-text';
import { IconTile } from '@/components/icon-tile';
import { AdaptiveRow, Column } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-row';
import { ScoreBar } from '@/components/progress';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { PageIntro, SectionHeader } from '@/components/section-header';
import { Skeleton } from '@/components/skeleton';
import { PointsBadge } from '@/components/tag';
import { Text } from '@/components/text';
import { formatDate } from '@/lib/format-date';
import { TRAIT_LABELS } from '@/lib/labels';
import { openTab } from '@/navigation/navigation-ref';
import type { ScreenProps } from '@/navigation/route-params';
import { radii, spacing } from '@/theme';
import { useAssessmentQuery } from './queries';
import { TraitRadar } from './trait-radar';

const TRAIT_ICONS: Record<Trait, IconName> = {
  ownership: 'flag-outline',
  teamwork: 'people-outline',
  problemSolving: 'bulb-outline',
  adaptability: 'shuffle-outline',
  communication: 'chatbubbles-outline',
};

function TraitResults({ result }: { result: AssessmentResultDto }): ReactElement {
  return (
    <>
      <PageIntro title={result.headline} message={result.summary} />
      <Card gap="lg">
        <TraitRadar traits={result.traits} />
        {result.traits.map(({ trait, score }) => (
          <ScoreBar key={trait} label={TRAIT_LABELS[trait]} value={score} />
        ))}
      </Card>
      <IconText icon="eye-outline" centered>
        Recruiters see these as self-reported scores
      </IconText>
      <SectionHeader title="What to try next" />
      <ListCard>
        {result.traits.map(({ trait, advice }) => (
          <ListRow
            key={trait}
            leading={<IconTile icon={TRAIT_ICONS[trait]} />}
            title={TRAIT_LABELS[trait]}
            subtitle={<Text color="textSecondary">{advice}</Text>}
            style={{ alignItems: 'flex-start', paddingVertical: spacing.md }}
          />
        ))}
      </ListCard>
    </>
  );
}

function ResultSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <Skeleton width="70%" height={32} />
      <Skeleton width="90%" />
      <Skeleton height={420} radius={radii.card} />
    </Column>
  );
}

export function AssessmentResultScreen({ route, navigation }: ScreenProps<'AssessmentResult'>): ReactElement {
  const query = useAssessmentQuery();
  const { result, retakeAt } = getVisibleData(query) ?? {};
  const pointsGained = route.params?.pointsGained;
  const openAssessment = (): void => navigation.replace('Assessment');

  return (
    <Screen
      title="Your work style"
      leading="close"
      hidesBell
      query={query}
      headerRight={pointsGained ? <PointsBadge size="large" label={`+${pointsGained} points`} /> : null}
      footerNote={retakeAt && `You can retake this from ${formatDate(retakeAt)}`}
      footer={
        result && (
          <AdaptiveRow>
            {!retakeAt && <Button flex variant="secondary" label="Retake" onPress={openAssessment} />}
            <Button flex label="See my matches" onPress={() => openTab('Home')} />
          </AdaptiveRow>
        )
      }
    >
      <QueryView query={query} skeleton={<ResultSkeleton />}>
        {() =>
          result ? (
            <TraitResults result={result} />
          ) : (
            <EmptyState
              icon="people-outline"
              badgeIcon="star"
              title="Find your work style"
              message="Finish the assessment to see your five traits, with advice for each."
              action={{ label: 'Take the assessment', onPress: openAssessment }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
