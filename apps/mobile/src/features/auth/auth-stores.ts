import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface InviteState {
  referralCode: string;
}

/** Persisted, because the system can end the app while the user is in the mail app. */
export const useInviteStore = create<InviteState>()(
  persist(() => ({ referralCode: '' }), { name: 'invite', storage: createJSONStorage(() => AsyncStorage) }),
);

interface LoginLinkState {
  /** Why the last opened login link did not sign in, in the user's words. */
  errorMessage: string | null;
}

export const useLoginLinkStore = create<LoginLinkState>(() => ({ errorMessage: null }));
