import { useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { TestAttemptDto } from '@/api/generated/api.schemas';
import { useConfirm, type ConfirmOptions } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import { IconText } from '@/components/icon-text';
import { SegmentedProgress } from '@/components/progress';
import { Screen } from '@/components/screen';
import { StepButtons } from '@/components/step-buttons';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { formatTime } from '@/lib/format-date';
import { formatCount } from '@/lib/format-number';
import { TRACK_LABELS } from '@/lib/labels';
import { useIsOffline } from '@/lib/use-is-offline';
import type { ColorName } from '@/theme';
import { requestSubmission, selectAnswer, type LocalAttempt } from './local-attempts';
import { QuestionGridSheet } from './question-grid-sheet';
import { QuestionView } from './question-view';
import { TestTimer } from './test-timer';

const LEAVE_CONFIRMATION: ConfirmOptions = {
  title: 'Leave the test?',
  message: 'The timer keeps running. You can continue from Learn until time runs out.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep going',
  destructive: true,
};

function getSubmitConfirmation(unansweredCount: number): ConfirmOptions {
  return {
    title: 'Submit your test?',
    message:
      unansweredCount > 0
        ? `You have ${formatCount(unansweredCount, 'unanswered question')}, which will score 0.`
        : 'You’ve answered every question. You can’t change your answers after this.',
    confirmLabel: 'Submit',
    cancelLabel: 'Keep going',
  };
}

interface TestRunnerProps {
  attempt: TestAttemptDto;
  answers: LocalAttempt['answers'];
}

export function TestRunner({ attempt, answers }: TestRunnerProps): ReactElement {
  const { id, track, questions } = attempt;
  const [index, setIndex] = useState(() => Math.max(0, answers.indexOf(null)));
  const [isGridVisible, setIsGridVisible] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const unansweredCount = answers.filter((answer) => answer === null).length;
  useDiscardGuard(true, LEAVE_CONFIRMATION);

  function showQuestion(nextIndex: number): void {
    setIndex(nextIndex);
    setIsGridVisible(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  async function confirmSubmission(): Promise<void> {
    if (await confirm(getSubmitConfirmation(unansweredCount))) requestSubmission(id);
  }

  const segments = answers.map((answer, questionIndex): ColorName => {
    if (questionIndex === index) return 'primary';
    return answer === null ? 'surfaceMuted' : 'primaryMuted';
  });

  return (
    <Screen
      title={`${TRACK_LABELS[track]} test`}
      subtitle={`Question ${index + 1} of ${questions.length}`}
      leading="close"
      hidesBell
      headerRight={
        <>
          <IconButton icon="grid-outline" label="All questions" onPress={() => setIsGridVisible(true)} />
          <TestTimer startedAt={attempt.startedAt} deadline={attempt.deadline} />
        </>
      }
      toolbar={
        <SegmentedProgress
          segments={segments}
          label={`${questions.length - unansweredCount} of ${questions.length} answered`}
        />
      }
      scrollRef={scrollRef}
      gap="lg"
      footerNote={isOffline && `Reconnect by ${formatTime(attempt.answersDueAt)} for your answers to count`}
      footer={
        <StepButtons
          index={index}
          stepCount={questions.length}
          onIndexChange={showQuestion}
          finishButton={{ label: 'Submit test', requiresNetwork: true, onPress: confirmSubmission }}
        />
      }
    >
      <QuestionView
        key={index}
        question={questions[index]}
        track={track}
        answer={answers[index]}
        onAnswer={(optionIndex) => selectAnswer(id, index, optionIndex)}
      />
      <IconText icon="time-outline" centered>
        Your test submits itself when time runs out
      </IconText>
      <QuestionGridSheet
        visible={isGridVisible}
        answers={answers}
        currentIndex={index}
        onSelect={showQuestion}
        onSubmit={confirmSubmission}
        onClose={() => setIsGridVisible(false)}
      />
    </Screen>
  );
}
