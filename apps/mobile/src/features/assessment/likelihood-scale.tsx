import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/layout';
import { ListCard } from '@/components/list-row';
import { RadioRow } from '@/components/selection';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, radii, spacing, useIsTextLarge } from '@/theme';

const PROMPT = 'How likely are you to do this?';
const SCALE_LABELS = ['Very unlikely', 'Unlikely', 'Not sure', 'Likely', 'Very likely'];

interface LikelihoodScaleProps {
  /** 1–5 */
  value: number | null;
  onChange: (value: number) => void;
}

function ScaleCircles({ value, onChange }: LikelihoodScaleProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="flex-start" gap="xs">
      {SCALE_LABELS.map((label, index) => {
        const isSelected = value === index + 1;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(index + 1)}
            style={styles.option}
          >
            <View style={[styles.circle, isSelected && styles.selectedCircle]}>
              <Text variant="title" color={isSelected ? 'onPrimary' : 'text'}>
                {index + 1}
              </Text>
            </View>
            <Text variant="caption" color={isSelected ? 'primary' : 'textSecondary'} align="center">
              {label.replace('Very ', 'Very\n')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

function ScaleRows({ value, onChange }: LikelihoodScaleProps): ReactElement {
  return (
    <ListCard>
      {SCALE_LABELS.map((label, index) => (
        <RadioRow key={label} title={label} checked={value === index + 1} onChange={() => onChange(index + 1)} />
      ))}
    </ListCard>
  );
}

export function LikelihoodScale(props: LikelihoodScaleProps): ReactElement {
  const Scale = useIsTextLarge() ? ScaleRows : ScaleCircles;
  return (
    <Column gap="lg" role="radiogroup" aria-label={PROMPT}>
      <Text variant="heading" align="center">
        {PROMPT}
      </Text>
      <Scale {...props} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: { flex: 1, alignItems: 'center', gap: spacing.md },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: 54,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedCircle: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 4px ${colors.primaryMuted}`,
  },
}));
