import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ReviewedQuestionDto, Track } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconText } from '@/components/icon-text';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { radii, spacing, TONES, useTheme, type Tone } from '@/theme';
import { CodeBlock } from './code-block';
import { InlineCodeText } from './inline-code-text';

interface AnswerRowProps {
  tone: Tone;
  icon: IconName;
  label: string;
  option?: string;
}

function AnswerRow({ tone, icon, label, option }: AnswerRowProps): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <Row
      wrap
      gap="xs"
      justify="space-between"
      style={[styles.answer, { backgroundColor: useTheme().colors[background] }]}
    >
      <IconText icon={icon} variant="label" color={foreground}>
        {label}
      </IconText>
      {option ? <InlineCodeText color={foreground}>{option}</InlineCodeText> : null}
    </Row>
  );
}

interface ReviewedQuestionProps {
  question: ReviewedQuestionDto;
  questionNumber: number;
  track: Track;
}

export function ReviewedQuestion({ question, questionNumber, track }: ReviewedQuestionProps): ReactElement {
  const { text, code, options, answer, lateAnswer, correct, explanation } = question;
  return (
    <Card gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="primary">
          {question.topic}
        </Text>
        <Text variant="caption" color="textSecondary">
          Question {questionNumber}
        </Text>
      </Row>
      <InlineCodeText variant="subheading">{text}</InlineCodeText>
      {code ? <CodeBlock compact code={code} track={track} /> : null}
      {answer === null && lateAnswer === null && <AnswerRow tone="neutral" icon="remove-circle" label="Not answered" />}
      {answer !== null && answer !== correct && (
        <AnswerRow tone="danger" icon="close-circle" label="You chose" option={options[answer]} />
      )}
      {lateAnswer !== null && (
        <AnswerRow tone="neutral" icon="time" label="Came too late" option={options[lateAnswer]} />
      )}
      <AnswerRow
        tone="success"
        icon="checkmark-circle"
        label={answer === correct ? 'You got it right' : 'Correct'}
        option={options[correct]}
      />
      <InlineCodeText color="textSecondary" codeColor="text">
        {explanation}
      </InlineCodeText>
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {
    columnGap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.medium,
  },
});
