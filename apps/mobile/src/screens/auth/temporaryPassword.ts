import { create } from 'zustand';

/** The temporary password that was just signed in with. It stays in memory while the user chooses their own. */
export const useTemporaryPassword = create<string | null>(() => null);

export function setTemporaryPassword(password: string | null): void {
  useTemporaryPassword.setState(password, true);
}
