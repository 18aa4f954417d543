import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AssessmentDto } from '@/api/generated/api.schemas';
import { IconText } from '@/components/icon-text';
import { Column } from '@/components/layout';
import { ProgressBar } from '@/components/progress';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import { StepButtons } from '@/components/step-buttons';
import { Text } from '@/components/text';
import { useIsOffline } from '@/lib/use-is-offline';
import type { ScreenProps } from '@/navigation/route-params';
import { radii } from '@/theme';
import { countAnswers, queueAnswer, useHasQueuedAnswers } from './answer-queue';
import { LikelihoodScale } from './likelihood-scale';
import { useAssessmentQuery, useSubmitAssessment } from './queries';
import { SituationCard } from './situation-card';

const HEADER_PROPS = { title: 'Work-style assessment', leading: 'close', hidesBell: true } as const;

interface QuestionnaireProps {
  assessment: AssessmentDto;
  isSubmitting: boolean;
  onSubmit: () => void;
}

function getResumeIndex({ items }: AssessmentDto): number {
  const unansweredIndex = items.findIndex(({ answer }) => answer === null);
  return unansweredIndex >= 0 ? unansweredIndex : items.length - 1;
}

function Questionnaire({ assessment, isSubmitting, onSubmit }: QuestionnaireProps): ReactElement {
  const { items } = assessment;
  const [index, setIndex] = useState(() => getResumeIndex(assessment));
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isOffline = useIsOffline();
  const hasQueuedAnswers = useHasQueuedAnswers();
  const item = items[index];
  const answerCount = countAnswers(assessment);

  function showItem(nextIndex: number): void {
    setIndex(nextIndex);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      {...HEADER_PROPS}
      headerRight={
        <Text variant="label" color="textSecondary">
          {index + 1} of {items.length}
        </Text>
      }
      toolbar={<ProgressBar value={answerCount} max={items.length} label="Answered" />}
      scrollRef={scrollRef}
      gap="lg"
      footer={
        <StepButtons
          index={index}
          stepCount={items.length}
          onIndexChange={showItem}
          isNextDisabled={item.answer === null}
          finishButton={{
            label: 'See my result',
            requiresNetwork: true,
            disabled: answerCount < items.length,
            // The server scores the answers that it holds, so the queue has to empty first.
            loading: isSubmitting || (hasQueuedAnswers && !isOffline),
            onPress: onSubmit,
          }}
        />
      }
    >
      <SituationCard item={item} />
      <Column justify="center" style={{ flexGrow: 1 }}>
        <LikelihoodScale value={item.answer} onChange={(value) => queueAnswer(item.id, value)} />
      </Column>
      <IconText icon={isOffline ? 'phone-portrait-outline' : 'cloud-done-outline'} centered>
        {isOffline
          ? 'Saved on this phone, and sent when you reconnect.'
          : 'Answers are saved. Leave and resume any time.'}
      </IconText>
    </Screen>
  );
}

export function AssessmentScreen({ navigation }: ScreenProps<'Assessment'>): ReactElement {
  const query = useAssessmentQuery();
  const assessment = getVisibleData(query);
  const { mutate, isPending, data: submission } = useSubmitAssessment();
  const isFinished = Boolean(assessment?.retakeAt);

  useEffect(() => {
    if (isFinished && !isPending) navigation.replace('AssessmentResult', { pointsGained: submission?.pointsGained });
  }, [isFinished, isPending, navigation, submission]);

  if (assessment && !isFinished)
    return <Questionnaire assessment={assessment} isSubmitting={isPending} onSubmit={() => mutate()} />;
  const skeleton = (
    <Column gap="xxl">
      <Skeleton height={300} radius={radii.card} />
      <Skeleton height={60} />
    </Column>
  );
  return (
    <Screen {...HEADER_PROPS}>
      <QueryView query={query} skeleton={skeleton}>
        {() => skeleton}
      </QueryView>
    </Screen>
  );
}
