import type { ReactElement, ReactNode } from 'react';

import { NotAllowedState, Screen } from '../components';
import type { AccessRule } from '../constants/access';
import { useAccess } from '../hooks';

function AccessGuard({ rule, children }: { rule: AccessRule; children: ReactNode }) {
  if (useAccess(rule)) {
    return children;
  }
  return (
    <Screen title="">
      <NotAllowedState />
    </Screen>
  );
}

/** Returns a `layout` for a screen, or a `screenLayout` for a group, that mounts it only for users who pass `rule`. */
export function requireAccess(rule: AccessRule) {
  return function renderGuard({ children }: { children: ReactElement }) {
    return <AccessGuard rule={rule}>{children}</AccessGuard>;
  };
}
