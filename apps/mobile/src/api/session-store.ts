import { create } from 'zustand';
import type { Session } from '@/adapters/token-store';

interface SessionState {
  /** False until the stored session and its cached data have been read. */
  isRestored: boolean;
  session: Session | null;
}

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null }));
