import { type ReactElement, useEffect, useState } from 'react';
import { getCurrentUserKey, useCurrentUser } from '@/api/current-user';
import type { ProfileDto } from '@/api/generated/api.schemas';
import { queryClient } from '@/api/query-client';
import { Button } from '@/components/button';
import { getVisibleData, QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { PageIntro } from '@/components/section-header';
import { SkeletonForm } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/components/use-android-back';
import { useSignOutPrompt } from '@/features/auth/use-sign-out-prompt';
import { useProfileEditor } from '../form/use-profile-editor';
import { useProfileQuery } from '../queries';
import { EMPTY_SETUP_DRAFT, useSetupDraftStore } from './setup-draft';
import { SETUP_STEPS } from './setup-steps';
import { StepIndicator } from './step-indicator';

const TITLE = 'Set up your profile';

function setStepIndex(stepIndex: number): void {
  useSetupDraftStore.setState({ stepIndex });
}

function ProfileSetupForm({ profile, onClose }: { profile: ProfileDto; onClose: () => void }): ReactElement {
  const user = useCurrentUser();
  const [restoredDraft] = useState(useSetupDraftStore.getState);
  const stepIndex = useSetupDraftStore((draft) => draft.stepIndex);
  const editor = useProfileEditor(profile, {
    initialValues: restoredDraft.values,
    initialAutofill: restoredDraft.autofill,
    async onSaved() {
      await queryClient.refetchQueries({ queryKey: getCurrentUserKey(user.id) });
      useSetupDraftStore.setState(EMPTY_SETUP_DRAFT);
    },
    onInvalid() {
      const invalidStepIndex = SETUP_STEPS.findIndex((step) =>
        step.fields.some((field) => editor.form.getFieldState(field).invalid),
      );
      if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
    },
  });
  const { form, autofill } = editor;
  const { title, message, fields, Content } = SETUP_STEPS[stepIndex];

  useAndroidBack(stepIndex > 0, () => setStepIndex(stepIndex - 1));
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useSetupDraftStore.setState({ values }),
      }),
    [form],
  );
  useEffect(() => {
    useSetupDraftStore.setState({ autofill });
  }, [autofill]);

  async function openNextStep(): Promise<void> {
    if (await editor.validateFields(fields)) setStepIndex(stepIndex + 1);
  }

  const isUploading = editor.resumeUpload.pending !== undefined;
  return (
    <Screen
      // Each step starts scrolled to the top.
      key={stepIndex}
      title={TITLE}
      hidesBell
      leading={stepIndex === 0 ? 'close' : 'back'}
      onLeadingPress={stepIndex === 0 ? onClose : () => setStepIndex(stepIndex - 1)}
      headerRight={
        <Text variant="label" color="textSecondary">
          Step {stepIndex + 1} of {SETUP_STEPS.length}
        </Text>
      }
      toolbar={<StepIndicator names={SETUP_STEPS.map((step) => step.name)} currentIndex={stepIndex} />}
      footer={
        stepIndex < SETUP_STEPS.length - 1 ? (
          <Button label="Continue" trailingIcon="arrow-forward" disabled={isUploading} onPress={openNextStep} />
        ) : (
          <Button
            label="See my matches"
            trailingIcon="arrow-forward"
            requiresNetwork
            loading={editor.isSaving}
            onPress={editor.save}
          />
        )
      }
    >
      <PageIntro title={title} message={message} />
      <Content editor={editor} />
    </Screen>
  );
}

export function ProfileSetupScreen(): ReactElement {
  const { confirmSignOut } = useSignOutPrompt();
  const query = useProfileQuery();
  const profile = getVisibleData(query);
  if (profile) return <ProfileSetupForm profile={profile} onClose={confirmSignOut} />;
  return (
    <Screen title={TITLE} hidesBell leading="close" onLeadingPress={confirmSignOut}>
      <QueryView query={query} skeleton={<SkeletonForm />} />
    </Screen>
  );
}
