import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '@/lib/error-messages';
import { isRejectedRequest } from '@/lib/errors';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

interface FormMutationOptions<Values extends FieldValues, Data, Variables> extends UseMutationOptions<
  Data,
  Error,
  Variables
> {
  /** The field that shows a 4xx which names no field of the form. Without it, a toast shows the error. */
  defaultErrorField?: FieldPath<Values>;
}

function showRejection<Values extends FieldValues>(
  form: Form<Values>,
  error: Error,
  defaultField?: FieldPath<Values>,
): void {
  if (!isRejectedRequest(error) || error.code === 'plan_limit_reached') return;
  playHaptic('error');
  const fieldErrors = Object.entries(error.fieldErrors).filter(([field]) => field in form.getValues());
  fieldErrors.forEach(([field, message], index) =>
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length > 0) return;

  if (defaultField) form.setError(defaultField, { message: getErrorMessage(error) });
  else showToast(getErrorMessage(error), { type: 'error' });
}

/** A mutation that puts the server's `fieldErrors` beside the fields of `form`. */
export function useFormMutation<Values extends FieldValues, Data, Variables = void>(
  form: Form<Values>,
  { defaultErrorField, ...options }: FormMutationOptions<Values, Data, Variables>,
): UseMutationResult<Data, Error, Variables> {
  return useMutation({
    ...options,
    meta: { ...options.meta, showsRejections: true },
    onError(error, ...rest) {
      showRejection(form, error, defaultErrorField);
      return options.onError?.(error, ...rest);
    },
  });
}
