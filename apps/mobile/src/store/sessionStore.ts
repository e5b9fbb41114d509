import type { Me } from '@crewfold/api-client';
import { create } from 'zustand';

interface SessionState {
  /** False until the stored sign-in has been read. */
  isRestored: boolean;
  user: Me | null;
  /** True from the server's refusal of the refresh token until the next sign-in. */
  isExpired: boolean;
}

/** Written only by the functions in `session.ts`. */
export const useSessionStore = create<SessionState>(() => ({ isRestored: false, user: null, isExpired: false }));

/** The signed-in user with their organisation. It is available offline. */
export function useCurrentUser(): Me {
  const user = useSessionStore((state) => state.user);
  if (!user) {
    throw new Error('useCurrentUser must be called while a user is signed in');
  }
  return user;
}
