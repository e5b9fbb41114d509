import { toApiError } from '@crewfold/api-client';

import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';

export function NotAllowedState() {
  return (
    <EmptyState
      icon="lock-outline"
      accent="slate"
      title="Not allowed"
      message="Your role doesn't include this. Ask your admin if you need it."
    />
  );
}

interface ErrorStateProps {
  /** Null when the request is waiting for a connection. */
  error: unknown;
  onRetry: () => void;
}

/** Chooses between the offline, not allowed, not found and general error states. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const isOnline = useIsOnline();
  const apiError = error === null ? null : toApiError(error);
  const action = { label: 'Retry', icon: 'refresh', onPress: onRetry } as const;

  if (!isOnline || !apiError || apiError.isConnectionError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        accent="warning"
        title="Connection needed"
        message="Check your connection, then try again."
        action={action}
      />
    );
  }
  if (apiError.status === 403) {
    return <NotAllowedState />;
  }
  if (apiError.status === 404) {
    return (
      <EmptyState icon="file-search-outline" accent="slate" title="Not found" message="It may have been removed." />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      accent="error"
      title="Couldn't load this"
      message={apiError.message}
      action={action}
    />
  );
}
