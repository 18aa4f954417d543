import { createUserStore } from '@/api/user-storage';

/** Code by the URL path of its lab. The app keeps it, not the lab page, so that signing out removes it. */
const useLabDraftStore = createUserStore<Record<string, string>>('lab-drafts', {});

export function getLabDraft(labUrl: string): string | undefined {
  return useLabDraftStore.getState()[new URL(labUrl).pathname];
}

export function saveLabDraft(labUrl: string, code: string): void {
  useLabDraftStore.setState({ [new URL(labUrl).pathname]: code });
}
