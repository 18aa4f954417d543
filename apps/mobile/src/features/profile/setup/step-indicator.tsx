import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconText } from '@/components/icon-text';
import { Column, Row } from '@/components/layout';
import { SegmentedProgress } from '@/components/progress';
import { Text } from '@/components/text';
import { spacing, useIsTextLarge, type ColorName } from '@/theme';

export function StepIndicator({ names, currentIndex }: { names: string[]; currentIndex: number }): ReactElement {
  const isTextLarge = useIsTextLarge();

  function getSegmentColor(index: number): ColorName {
    if (index === currentIndex) return 'primary';
    return index < currentIndex ? 'success' : 'surfaceMuted';
  }

  return (
    <Column gap="sm" style={styles.indicator}>
      <SegmentedProgress
        segments={names.map((_name, index) => getSegmentColor(index))}
        label={`Current step: ${names[currentIndex]}`}
      />
      {!isTextLarge && (
        <Row gap="xs" align="flex-start" aria-hidden>
          {names.map((name, index) => (
            <Column key={name} flex>
              {index < currentIndex ? (
                <IconText icon="checkmark-circle" color="success">
                  {name}
                </IconText>
              ) : (
                <Text variant="caption" color={index === currentIndex ? 'primary' : 'textSecondary'}>
                  {name}
                </Text>
              )}
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ indicator: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs } });
