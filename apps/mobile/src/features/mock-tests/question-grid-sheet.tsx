import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, radii, spacing } from '@/theme';

interface QuestionGridSheetProps {
  visible: boolean;
  answers: (number | null)[];
  currentIndex: number;
  onSelect: (index: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function QuestionGridSheet({
  visible,
  answers,
  currentIndex,
  onSelect,
  onSubmit,
  onClose,
}: QuestionGridSheetProps): ReactElement {
  const styles = useStyles();
  const answeredCount = answers.filter((answer) => answer !== null).length;
  return (
    <Sheet
      visible={visible}
      title="All questions"
      subtitle={`${answeredCount} of ${answers.length} answered`}
      onClose={onClose}
      footer={<Button label="Submit test" requiresNetwork onPress={onSubmit} />}
    >
      <View style={styles.grid}>
        {answers.map((answer, index) => (
          <View key={index} style={styles.cell}>
            <Touchable
              aria-label={`Question ${index + 1}, ${answer === null ? 'not answered' : 'answered'}`}
              aria-selected={index === currentIndex}
              haptic="selection"
              onPress={() => onSelect(index)}
              style={[
                styles.tile,
                answer !== null && styles.answeredTile,
                index === currentIndex && styles.currentTile,
              ]}
            >
              <Text variant="subheading" color={answer === null ? 'text' : 'primary'}>
                {index + 1}
              </Text>
              {answer !== null && <Icon name="checkmark" size={14} color="primary" />}
            </Touchable>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '20%', padding: spacing.xs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: 52,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  answeredTile: { borderColor: colors.primarySoft, backgroundColor: colors.primarySoft },
  currentTile: { borderWidth: 2, borderColor: colors.primary },
}));
