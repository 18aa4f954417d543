import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm, type ConfirmOptions } from './confirm-dialog';

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you typed hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * Asks before the screen closes while `hasChanges` is true.
 * Call the returned function after a successful save, so that the next navigation passes without the question.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  options: ConfirmOptions = DISCARD_CONFIRMATION,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isDiscarded = !isLeavingAllowed.current && (await confirm(options));
    if (isDiscarded) onDiscard?.();
    if (isDiscarded || isLeavingAllowed.current) navigation.dispatch(data.action);
    isLeavingAllowed.current = false;
  });

  return function allowLeaving(): void {
    isLeavingAllowed.current = true;
  };
}
