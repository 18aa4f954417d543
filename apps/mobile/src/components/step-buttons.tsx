import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './button';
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
  return (
    <Row>
      <Button
        flex
        variant="secondary"
        icon="arrow-back"
        label="Previous"
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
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
