import { isAllowed, type AccessRule } from '../constants/access';
import { useCurrentUser } from '../store/sessionStore';

/** Whether the signed-in user passes `rule`: `useAccess(ACCESS.payroll)`. */
export function useAccess(rule: AccessRule): boolean {
  return isAllowed(useCurrentUser(), rule);
}
