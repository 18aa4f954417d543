import { createUserStore } from '@/api/user-storage';
import type { JobFormValues } from './job-form';

const NEW_JOB_KEY = 'new';

/** What the recruiter has typed and not saved, by job id. It outlives the app's process. */
const useEditsStore = createUserStore<Partial<Record<string, JobFormValues>>>('job-edits', {});

export function getUnsavedEdits(jobId: string = NEW_JOB_KEY): JobFormValues | undefined {
  return useEditsStore.getState()[jobId];
}

/** `undefined` for `values` removes the entry. */
export function setUnsavedEdits(jobId: string | undefined, values: JobFormValues | undefined): void {
  useEditsStore.setState({ [jobId ?? NEW_JOB_KEY]: values });
}
