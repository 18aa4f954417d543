import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useCodePromptStore, type CodePrompt } from '@/adapters/activation-code-billing';
import { useFormMutation } from '@/api/use-form-mutation';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { FormTextField } from '@/components/text-field';
import { useContactSupport } from '@/features/settings/use-contact-support';
import { PLAN_LABELS } from '@/lib/labels';

const ACTIVATION_SCHEMA = z.object({ code: z.string().trim().min(1, 'Enter your activation code.') });

function CodeForm({ prompt: { plan, submitCode, cancel } }: { prompt: CodePrompt }): ReactElement {
  const form = useForm({ resolver: zodResolver(ACTIVATION_SCHEMA), defaultValues: { code: '' } });
  const activation = useFormMutation(form, { mutationFn: submitCode, defaultErrorField: 'code' });
  const contactSupport = useContactSupport();
  const submitForm = form.handleSubmit(({ code }) => activation.mutate(code));

  return (
    <Sheet
      visible
      title={`Activate ${PLAN_LABELS[plan]}`}
      onClose={cancel}
      footer={
        <>
          <Button label="Activate" loading={activation.isPending} requiresNetwork onPress={submitForm} />
          <Button
            variant="link"
            label="No code? Ask us for one"
            onPress={() => contactSupport(`Firstrung ${PLAN_LABELS[plan]} activation code`)}
          />
        </>
      }
    >
      <Text color="textSecondary">Enter the code from your college, your company or your Firstrung invoice.</Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Activation code"
        placeholder="XXXX-XXXX-XXXX"
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}

/** Shown while `activationCodeBilling.purchase` waits for a code. */
export function ActivationCodeSheet(): ReactElement | null {
  const prompt = useCodePromptStore((state) => state.prompt);
  // A sign-out unmounts the screen, and the next user must not inherit the prompt.
  useEffect(() => () => useCodePromptStore.getState().prompt?.cancel(), []);
  return prompt && <CodeForm prompt={prompt} />;
}
