import type { ReactElement } from 'react';
import { useIsTextLarge } from '@/theme';
import { Button, type ButtonProps } from './button';
import { IconButton } from './icon-button';
import { Row } from './layout';

interface StepButtonsProps {
  index: number;
  stepCount: number;
  onIndexChange: (index: number) => void;
  isNextDisabled?: boolean;
  /** Replaces "Next" on the last step. */
  finishButton: ButtonProps;
}

/** The "Previous" and "Next" footer of a questionnaire. */
export function StepButtons({
  index,
  stepCount,
  onIndexChange,
  isNextDisabled,
  finishButton,
}: StepButtonsProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const previousProps = {
    icon: 'arrow-back',
    label: 'Previous',
    disabled: index === 0,
    onPress: () => onIndexChange(index - 1),
  } as const;
  return (
    <Row>
      {isTextLarge ? (
        <IconButton background="primarySoft" color="primary" {...previousProps} />
      ) : (
        <Button flex variant="secondary" {...previousProps} />
      )}
      {index < stepCount - 1 ? (
        <Button
          flex
          trailingIcon="arrow-forward"
          label="Next"
          disabled={isNextDisabled}
          onPress={() => onIndexChange(index + 1)}
        />
      ) : (
        <Button flex {...finishButton} />
      )}
    </Row>
  );
}
