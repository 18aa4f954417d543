import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { JobState, OwnJobDto } from '@/api/generated/api.schemas';
import { createJob, updateJob } from '@/api/generated/jobs';
import { useFormMutation } from '@/api/use-form-mutation';
import { useConfirm } from '@/components/confirm-dialog';
import { DISCARD_CONFIRMATION, useDiscardGuard } from '@/components/use-discard-guard';
import { showToast } from '@/lib/toast';
import { openTab } from '@/navigation/navigation-ref';
import { getFormValues, JOB_FORM_SCHEMA, type JobFormValues } from './job-form';
import { useOpenJob } from './queries';
import { getUnsavedEdits, setUnsavedEdits } from './unsaved-edits';

export type SubmitAction = 'save' | 'publish';

interface JobEditor {
  form: UseFormReturn<JobFormValues>;
  pendingAction: SubmitAction | undefined;
  /** True when a draft was saved, but publishing it failed. */
  isKeptAsDraft: boolean;
  hasRestoredEdits: boolean;
  submit: (action: SubmitAction) => Promise<void>;
  discardRestoredEdits: () => Promise<void>;
  /** Drops unsaved edits and returns to the recruiter's jobs in `state`. */
  leave: (state: JobState) => void;
}

/** Publishing saves first, so a job that the plan blocks is kept as a draft. */
export function useJobEditor(job: OwnJobDto | undefined): JobEditor {
  const confirm = useConfirm();
  const [jobId, setJobId] = useState(job?.id);
  const [restoredEdits, setRestoredEdits] = useState(() => getUnsavedEdits(job?.id));
  const form = useForm({ resolver: zodResolver(JOB_FORM_SCHEMA), defaultValues: restoredEdits ?? getFormValues(job) });

  const clearEdits = (): void => setUnsavedEdits(jobId, undefined);
  const allowLeaving = useDiscardGuard(
    form.formState.isDirty || restoredEdits !== undefined,
    DISCARD_CONFIRMATION,
    clearEdits,
  );

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // An event without a field name is a reset, not an edit.
        callback: ({ values, name }) => name && setUnsavedEdits(jobId, values),
      }),
    [form, jobId],
  );

  function leave(state: JobState): void {
    clearEdits();
    allowLeaving();
    openTab('Jobs', { state });
  }

  const opening = useOpenJob(() => leave('open'));
  const saving = useFormMutation(form, {
    mutationFn: ({ values }: { values: JobFormValues; action: SubmitAction }) =>
      jobId ? updateJob(jobId, values) : createJob(values),
    onSuccess: (savedJob, { values, action }) => {
      if (action === 'save') {
        showToast(savedJob.state === 'draft' ? 'Draft saved' : 'Changes saved');
        leave(savedJob.state);
        return;
      }
      clearEdits();
      setRestoredEdits(undefined);
      setJobId(savedJob.id);
      form.reset(values);
      opening.mutate(savedJob.id);
    },
  });

  async function discardRestoredEdits(): Promise<void> {
    if (!(await confirm(DISCARD_CONFIRMATION))) return;
    clearEdits();
    setRestoredEdits(undefined);
    form.reset(getFormValues(job));
  }

  const savingAction = saving.isPending ? saving.variables.action : undefined;
  return {
    form,
    pendingAction: opening.isPending ? 'publish' : savingAction,
    isKeptAsDraft: opening.isError && job?.state !== 'closed',
    hasRestoredEdits: restoredEdits !== undefined,
    submit: (action) => form.handleSubmit((values) => saving.mutate({ values, action }))(),
    discardRestoredEdits,
    leave,
  };
}
