import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { AdaptiveRow, Row } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-row';
import { ScoreBar } from '@/components/progress';
import { QueryView } from '@/components/query-view';
import { SkeletonRows } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useAssessmentQuery } from '@/features/assessment/queries';
import { useTestOverviewQuery } from '@/features/mock-tests/queries';
import { TRACK_LABELS, TRAIT_LABELS } from '@/lib/labels';
import { openTab } from '@/navigation/navigation-ref';

interface ScoresCardProps {
  title: string;
  caption: string;
  scores: { label: string; value: number }[];
  /** Shown instead while there are no scores. */
  prompt: { icon: IconName; title: string; subtitle: string };
  onPress: () => void;
}

function ScoresCard({
  title,
  caption,
  scores,
  prompt: { icon, ...promptText },
  onPress,
}: ScoresCardProps): ReactElement {
  if (scores.length === 0) {
    return (
      <ListCard>
        <ListRow {...promptText} leading={<IconTile icon={icon} tone="violet" />} onPress={onPress} />
      </ListCard>
    );
  }
  return (
    <Card
      gap="sm"
      onPress={onPress}
      aria-label={`${title}: ${scores.map(({ label, value }) => `${label} ${value}`).join(', ')}`}
    >
      <AdaptiveRow gap="xs">
        <Text variant="subheading" flex>
          {title}
        </Text>
        <Row gap="xs">
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Row>
      </AdaptiveRow>
      {scores.map((score) => (
        <ScoreBar key={score.label} {...score} />
      ))}
    </Card>
  );
}

export function TestScoresCard(): ReactElement {
  return (
    <QueryView query={useTestOverviewQuery()} skeleton={<SkeletonRows count={1} />} compact>
      {({ items }) => (
        <ScoresCard
          title="Mock tests"
          caption="Best score out of 100"
          scores={items
            .flatMap(({ track, bestScore }) =>
              bestScore === null ? [] : { label: TRACK_LABELS[track], value: bestScore },
            )
            .sort((first, second) => second.value - first.value)}
          prompt={{
            icon: 'timer-outline',
            title: 'Take a mock test',
            subtitle: 'Prove a skill and get ranked',
          }}
          onPress={() => openTab('Learn')}
        />
      )}
    </QueryView>
  );
}

export function WorkStyleCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <QueryView query={useAssessmentQuery()} skeleton={<SkeletonRows count={1} />} compact>
      {({ result }) => (
        <ScoresCard
          title="Work style"
          caption="Self-reported"
          scores={result?.traits.map(({ trait, score }) => ({ label: TRAIT_LABELS[trait], value: score })) ?? []}
          prompt={{ icon: 'people-outline', title: 'Find your work style', subtitle: 'Show recruiters how you work' }}
          onPress={() => navigation.navigate(result ? 'AssessmentResult' : 'Assessment')}
        />
      )}
    </QueryView>
  );
}
