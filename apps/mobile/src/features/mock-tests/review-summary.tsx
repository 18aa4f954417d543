import type { ReactElement } from 'react';
import type { TestReviewDto } from '@/api/generated/api.schemas';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { IconText } from '@/components/icon-text';
import { Row } from '@/components/layout';
import { ScoreBar } from '@/components/progress';
import { PointsBadge } from '@/components/tag';
import { Text } from '@/components/text';
import { formatCount, formatNumber } from '@/lib/format-number';
import { ScoreCard } from './score-card';

function getHeadline({ score, previousBestScore, correctCount, questions }: TestReviewDto): string {
  if (correctCount === questions.length) return 'Full marks!';
  if (previousBestScore === null) return 'Your first score';
  return score > previousBestScore ? 'New best!' : 'Keep going';
}

function Gains({ review }: { review: TestReviewDto }): ReactElement {
  const { pointsGained, rankGain, rank, previousBestScore } = review;
  if (pointsGained <= 0) {
    return (
      <Text variant="caption" color="onHeroSecondary">
        {previousBestScore ? `No new points: your best was already ${previousBestScore}` : 'No points this time'}
      </Text>
    );
  }
  return (
    <Row wrap>
      <PointsBadge label={`+${pointsGained} points`} />
      {rank !== null && (
        <IconText icon={rankGain > 0 ? 'arrow-up' : 'trophy'} variant="label" color="accent">
          {rankGain > 0 ? formatCount(rankGain, 'place') : `#${formatNumber(rank)}`}
        </IconText>
      )}
    </Row>
  );
}

function TimeoutNotice({ questions }: Pick<TestReviewDto, 'questions'>): ReactElement {
  const lateNumbers = questions.flatMap(({ lateAnswer }, index) => (lateAnswer === null ? [] : [index + 1]));
  if (lateNumbers.length === 0) {
    return (
      <Callout
        icon="time-outline"
        title="Time ran out"
        message="Your test was submitted for you. Unanswered questions score 0."
      />
    );
  }
  return (
    <Callout
      tone="danger"
      icon="cloud-offline-outline"
      title={`${formatCount(lateNumbers.length, 'answer')} came too late`}
      message={`Your phone reconnected after time ran out. Not counted: ${lateNumbers.length === 1 ? 'question' : 'questions'} ${lateNumbers.join(', ')}.`}
    />
  );
}

export function ReviewSummary({ review }: { review: TestReviewDto }): ReactElement {
  const { score, correctCount, questions, durationSeconds, timedOut, topics } = review;
  const minuteCount = Math.max(1, Math.round(durationSeconds / 60));
  return (
    <>
      <ScoreCard
        score={score}
        title={getHeadline(review)}
        message={`${correctCount} of ${questions.length} correct in ${minuteCount} min`}
      >
        <Gains review={review} />
      </ScoreCard>
      {timedOut && <TimeoutNotice questions={questions} />}
      <Card gap="sm">
        <Text variant="subheading" role="heading">
          By topic
        </Text>
        {topics.map((result) => (
          <ScoreBar
            key={result.topic}
            label={result.topic}
            labelWidth="44%"
            value={result.correctCount}
            max={result.questionCount}
            valueText={`${result.correctCount}/${result.questionCount}`}
            color={result.correctCount === result.questionCount ? 'success' : 'primary'}
          />
        ))}
      </Card>
    </>
  );
}
