import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TestQuestionDto, Track } from '@/api/generated/api.schemas';
import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { createStyles, radii, spacing } from '@/theme';
import { CodeBlock } from './code-block';
import { InlineCodeText, removeCodeMarks } from './inline-code-text';

const OPTION_LETTERS = ['A', 'B', 'C', 'D'];
// A longer question in the title style would push the options off a small screen.
const MAX_TITLE_LENGTH = 56;

interface QuestionViewProps {
  question: TestQuestionDto;
  track: Track;
  answer: number | null;
  onAnswer: (optionIndex: number) => void;
}

export function QuestionView({ question, track, answer, onAnswer }: QuestionViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md">
      <Column gap="xs" style={styles.heading}>
        <Text variant="label" color="primary">
          {question.topic}
        </Text>
        <InlineCodeText variant={question.text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'} role="heading">
          {question.text}
        </InlineCodeText>
      </Column>
      {question.code ? <CodeBlock code={question.code} track={track} /> : null}
      <Column gap="sm" role="radiogroup" aria-label="Options">
        {question.options.map((option, index) => {
          const isSelected = index === answer;
          return (
            <Card
              key={index}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${OPTION_LETTERS[index]}: ${removeCodeMarks(option)}`}
              haptic="selection"
              selected={isSelected}
              background={isSelected ? 'primarySoft' : 'surface'}
              onPress={() => onAnswer(index)}
              style={styles.option}
            >
              <View style={[styles.letter, isSelected && styles.selectedLetter]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} allowFontScaling={false}>
                  {OPTION_LETTERS[index]}
                </Text>
              </View>
              <InlineCodeText flex>{option}</InlineCodeText>
            </Card>
          );
        })}
      </Column>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  option: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingVertical: spacing.sm },
  letter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedLetter: { backgroundColor: colors.primary },
}));
