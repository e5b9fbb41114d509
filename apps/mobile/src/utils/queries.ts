import { toApiError } from '@crewfold/api-client';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** A generated query key starts with its API path. `/leave` matches `/leave` and `/leave/balances`, not `/leavers`. */
export function matchesPathPrefix([path]: QueryKey, prefixes: readonly string[]): boolean {
  return typeof path === 'string' && prefixes.some((prefix) => path === prefix || path.startsWith(`${prefix}/`));
}

/** Marks every query under `prefixes` as stale, and resolves when the visible ones have been refetched. */
export function invalidatePaths(queryClient: QueryClient, prefixes: readonly string[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => matchesPathPrefix(queryKey, prefixes) });
}

/** True when the server has withdrawn the record, so that its cached data must not be shown. */
export function isAccessRevoked(error: unknown): boolean {
  const status = error ? toApiError(error).status : null;
  return status === 403 || status === 404;
}
