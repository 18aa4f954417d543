import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { AssessmentDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { HeroCard } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { AdaptiveRow, Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { QueryView } from '@/components/query-view';
import { Skeleton } from '@/components/skeleton';
import { PointsBadge } from '@/components/tag';
import { Text } from '@/components/text';
import { formatDate } from '@/lib/format-date';
import { radii } from '@/theme';
import { countAnswers } from './answer-queue';
import { useAssessmentQuery } from './queries';

function AssessmentStatus({ assessment }: { assessment: AssessmentDto }): ReactElement {
  const navigation = useNavigation();
  const { items, result, retakeAt } = assessment;
  const answerCount = countAnswers(assessment);

  if (result && (retakeAt || answerCount === 0)) {
    return (
      <AdaptiveRow gap="lg" justify="space-between">
        <IconText icon="checkmark-circle" color="onHeroSecondary" iconColor="brandMint">
          {retakeAt ? `Done. Retake from ${formatDate(retakeAt)}` : 'Done. You can retake it now'}
        </IconText>
        <Button
          variant="light"
          size="medium"
          label="See result"
          onPress={() => navigation.navigate('AssessmentResult')}
        />
      </AdaptiveRow>
    );
  }
  const label = answerCount > 0 ? 'Continue' : 'Start';
  return (
    <AdaptiveRow gap="lg">
      <Column flex gap="sm">
        <Text variant="caption" color="onHeroSecondary">
          {answerCount > 0
            ? `${answerCount} of ${items.length} answered`
            : `${items.length} short situations, no timer`}
        </Text>
        <ProgressBar
          value={answerCount}
          max={items.length}
          label="Answered"
          color="brandMint"
          trackColor="heroRaised"
        />
      </Column>
      <Button
        variant="light"
        size="medium"
        label={label}
        accessibilityLabel={`${label} the assessment`}
        style={{ minWidth: 92 }}
        onPress={() => navigation.navigate('Assessment')}
      />
    </AdaptiveRow>
  );
}

export function AssessmentCardSkeleton(): ReactElement {
  return <Skeleton height={134} radius={radii.card} />;
}

export function AssessmentCard(): ReactElement {
  return (
    <QueryView query={useAssessmentQuery()} compact skeleton={<AssessmentCardSkeleton />}>
      {(assessment) => (
        <HeroCard>
          <AdaptiveRow>
            <Column flex gap="xxs">
              <Text variant="heading" color="onHero" role="heading">
                Work-style assessment
              </Text>
              <Text color="onHeroSecondary">{assessment.result?.headline ?? 'Show recruiters how you work.'}</Text>
            </Column>
            {assessment.availablePoints > 0 && <PointsBadge label={`+${assessment.availablePoints}`} />}
          </AdaptiveRow>
          <AssessmentStatus assessment={assessment} />
        </HeroCard>
      )}
    </QueryView>
  );
}
