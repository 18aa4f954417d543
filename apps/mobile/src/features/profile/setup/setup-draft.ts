import { createUserStore } from '@/api/user-storage';
import type { Autofill } from '../form/autofill';
import type { ProfileValues } from '../form/profile-values';

interface SetupDraft {
  stepIndex: number;
  values: ProfileValues | null;
  autofill: Autofill | null;
}

export const EMPTY_SETUP_DRAFT: SetupDraft = { stepIndex: 0, values: null, autofill: null };

/** Saving the name ends onboarding, so the steps stay on the device until the last one. */
export const useSetupDraftStore = createUserStore('profile-setup', EMPTY_SETUP_DRAFT);
