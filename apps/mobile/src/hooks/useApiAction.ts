import { ApiError, toApiError } from '@crewfold/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useToast } from '../components/overlays/Toast';
import { useServices } from '../services';
import { invalidatePaths } from '../utils/queries';

export interface ApiActionOptions<Variables, Result> {
  send: (variables: Variables) => Promise<Result>;
  /** API path prefixes whose queries the action makes stale, such as `['/leave', '/home']`. */
  invalidates?: readonly string[];
  successMessage?: string | ((result: Result) => string);
  onSuccess?: (result: Result, variables: Variables) => void;
  /** Replaces the error toast. */
  onError?: (error: ApiError, variables: Variables) => void;
}

/** A write behind a button, such as Approve. It fails at once when offline, and reports a failure in a toast. */
export function useApiAction<Variables = void, Result = unknown>(options: ApiActionOptions<Variables, Result>) {
  const { send, invalidates = [], successMessage, onSuccess, onError } = options;
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { crashReporter } = useServices();

  return useMutation<Result, unknown, Variables>({
    mutationFn: (variables) => send(variables),
    onSuccess: (result, variables) => {
      if (successMessage) {
        showToast(typeof successMessage === 'string' ? successMessage : successMessage(result));
      }
      onSuccess?.(result, variables);
      // Returned, so that the button stays busy until the screen shows the new state.
      return invalidatePaths(queryClient, invalidates);
    },
    onError: (error, variables) => {
      const apiError = toApiError(error);
      if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      }
      if (apiError.status === 409) {
        void invalidatePaths(queryClient, invalidates);
      }
      if (onError) {
        onError(apiError, variables);
      } else {
        showToast(apiError.message, { isError: true });
      }
    },
  });
}
