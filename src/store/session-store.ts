import { createStore } from 'zustand';

import type { Session } from '@/api/types';
import type { SecureStorage } from '@/services/app-services';

const STORAGE_KEY = 'eupnea.session';

type SessionEndReason = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean;
  session: Session | null;
  endReason: SessionEndReason | null;
  /** True while a request to delete the account got no response, and so may have succeeded. */
  isDeletionUnconfirmed: boolean;
  restoreSession: () => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  endSession: (reason: SessionEndReason) => Promise<void>;
}

export function createSessionStore(storage: SecureStorage) {
  return createStore<SessionState>((set) => ({
    isRestored: false,
    session: null,
    endReason: null,
    isDeletionUnconfirmed: false,

    async restoreSession() {
      try {
        set({ session: JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') });
      } finally {
        // An unreadable keychain entry leads to sign-in, not to a splash screen that never ends.
        set({ isRestored: true });
      }
    },

    async saveSession(session) {
      // State first, so that a refusal of the previous session cannot delete the stored one.
      set({ session, endReason: null });
      await storage.setItem(STORAGE_KEY, JSON.stringify(session));
    },

    async endSession(reason) {
      set(({ isDeletionUnconfirmed }) => ({
        session: null,
        endReason: reason === 'expired' && isDeletionUnconfirmed ? 'deleted' : reason,
      }));
      await storage.deleteItem(STORAGE_KEY);
    },
  }));
}

export type SessionStore = ReturnType<typeof createSessionStore>;
