import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { TestReviewDto } from '@/api/generated/api.schemas';
import { Button } from '@/components/button';
import { AdaptiveRow, Column } from '@/components/layout';
import { getVisibleData, QueryView, type QueryState } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { TRACK_LABELS } from '@/lib/labels';
import type { ScreenProps } from '@/navigation/route-params';
import { useTestReviewQuery } from './queries';
import { ReviewSummary } from './review-summary';
import { ReviewedQuestion } from './reviewed-question';
import { ScoreCardSkeleton } from './score-card';

function LoadedReview({ review, query }: { review: TestReviewDto; query: QueryState }): ReactElement {
  const navigation = useNavigation();
  const { questions, track } = review;
  const allIndexes = questions.map((_, index) => index);
  const mistakeIndexes = allIndexes.filter((index) => questions[index].answer !== questions[index].correct);
  const hasMistakes = mistakeIndexes.length > 0;
  const [showsAll, setShowsAll] = useState(!hasMistakes);
  // The first mistake starts below the visible area, so the first press scrolls to it instead of skipping it.
  const [hasOpenedAnswers, setHasOpenedAnswers] = useState(false);
  const [mistakePosition, setMistakePosition] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const answersOffset = useRef(0);
  const followingPosition = hasOpenedAnswers ? mistakePosition + 1 : 0;
  const hasFollowingMistake = !showsAll && followingPosition < mistakeIndexes.length;

  function showAnswers(nextShowsAll: boolean, nextMistakePosition: number): void {
    setHasOpenedAnswers(true);
    setShowsAll(nextShowsAll);
    setMistakePosition(nextMistakePosition);
    // The scroll range grows only once the new answers are laid out.
    requestAnimationFrame(() => scrollRef.current?.scrollTo({ y: answersOffset.current, animated: false }));
  }

  return (
    <Screen
      title={`${TRACK_LABELS[track]} test review`}
      leading="close"
      query={query}
      scrollRef={scrollRef}
      footer={
        <AdaptiveRow>
          {hasMistakes && (
            <Button
              flex
              variant="secondary"
              label={showsAll ? 'Mistakes only' : 'All answers'}
              onPress={() => showAnswers(!showsAll, 0)}
            />
          )}
          {hasFollowingMistake ? (
            <Button
              flex
              label={hasOpenedAnswers ? 'Next mistake' : 'See mistakes'}
              onPress={() => showAnswers(false, followingPosition)}
            />
          ) : (
            <Button flex label="Done" onPress={navigation.goBack} />
          )}
        </AdaptiveRow>
      }
    >
      <ReviewSummary review={review} />
      <Column gap="md" onLayout={(event) => (answersOffset.current = event.nativeEvent.layout.y)}>
        {showsAll ? (
          <SectionHeader title="All answers" />
        ) : (
          <SectionHeader title="Learn from mistakes" trailing={`${mistakePosition + 1} of ${mistakeIndexes.length}`} />
        )}
        {(showsAll ? allIndexes : [mistakeIndexes[mistakePosition]]).map((index) => (
          <ReviewedQuestion key={index} question={questions[index]} questionNumber={index + 1} track={track} />
        ))}
      </Column>
    </Screen>
  );
}

export function TestReviewScreen({ route }: ScreenProps<'TestReview'>): ReactElement {
  const query = useTestReviewQuery(route.params.attemptId);
  const review = getVisibleData(query);
  if (review) return <LoadedReview key={review.id} review={review} query={query} />;
  return (
    <Screen title="Test review" leading="close" query={query}>
      <QueryView query={query} skeleton={<ScoreCardSkeleton />} />
    </Screen>
  );
}
