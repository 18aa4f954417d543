type NoPayload = Record<string, never>;

/** Every task by name. A payload holds ids, never tokens or personal data, because failed tasks stay in the queue. */
export interface TaskPayloads {
  'send-login-email': { loginRequestId: string };
  'delete-expired-credentials': NoPayload;
  'delete-expired-rate-limits': NoPayload;
  'unlock-abandoned-tasks': NoPayload;

  'delete-files': { keys: string[] };
  'recompute-ranks': NoPayload;
  'submit-overdue-tests': NoPayload;

  'send-deletion-email': { userId: string };
  'purge-account': { userId: string };

  'deliver-notifications': { notificationIds: string[] };

  'reindex-company-jobs': { recruiterId: string };
  'recompute-job-matches': { jobId: string };
  'recompute-candidate-matches': { candidateId: string };
  'recompute-outdated-matches': NoPayload;
}

export type TaskName = keyof TaskPayloads;
