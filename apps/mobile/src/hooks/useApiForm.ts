import { ApiError, toApiError } from '@crewfold/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';

import { useToast } from '../components/overlays/Toast';
import { useServices } from '../services';
import { createId } from '../utils/createId';
import { invalidatePaths } from '../utils/queries';

export interface ApiFormOptions<Input extends FieldValues, Output, Result> {
  schema: ZodType<Output, Input>;
  /** Must name every field. Name each as the API does, so that server errors appear beside it. */
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** `id` stays the same across retries, which makes a create idempotent. It changes after a success. */
  send: (values: Output, context: { id: string }) => Promise<Result>;
  /** API path prefixes whose queries the save makes stale, such as `['/leave', '/home']`. */
  invalidates?: readonly string[];
  successMessage?: string;
  onSuccess?: (result: Result) => void;
  /** Called when a submit fails the schema. */
  onInvalid?: (errors: NoInfer<FieldErrors<Input>>) => void;
  /** Fields that show an error by its `code`, for server errors that carry no `fields`. */
  fieldByErrorCode?: Record<string, NoInfer<FieldPath<Input>>>;
}

export interface ApiForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  submit: () => void;
  /** The last failure that belongs to no field. */
  submitError: string | null;
  /** True from a successful save until the next attempt. Unlike state, it is current inside `onSuccess`. */
  isSaved: () => boolean;
  /** Returns to `values`, or to the defaults, as a new record. */
  restart: (values?: Input) => void;
}

/** A react-hook-form form that validates with `schema`, saves with `send`, and keeps its input when that fails. */
export function useApiForm<Input extends FieldValues, Output, Result>(
  options: ApiFormOptions<Input, Output, Result>,
): ApiForm<Input, Output> {
  const { schema, defaultValues, send, invalidates = [], successMessage, onSuccess, fieldByErrorCode } = options;
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { crashReporter, haptics } = useServices();
  const [submitError, setSubmitError] = useState<string | null>(null);
  const attemptRef = useRef({ id: null as string | null, isSending: false, isSaved: false });

  function showError(error: ApiError) {
    const codeField = fieldByErrorCode?.[error.code];
    const entries = Object.entries(codeField ? { [codeField]: [error.message] } : error.fields);
    const unmatchedMessages: string[] = entries.length === 0 ? [error.message] : [];
    entries.forEach(([name, messages], index) => {
      if (get(form.getValues(), name) === undefined) {
        unmatchedMessages.push(...messages);
      } else {
        form.setError(name as FieldPath<Input>, { message: messages.join(' ') }, { shouldFocus: index === 0 });
      }
    });
    setSubmitError(unmatchedMessages.join(' ') || null);
  }

  async function saveValues(values: Output) {
    const attempt = attemptRef.current;
    let result: Result;
    try {
      result = await send(values, { id: (attempt.id ??= createId()) });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      }
      haptics.notifyError();
      const apiError = toApiError(error);
      showError(apiError);
      if (apiError.status === 409) {
        void invalidatePaths(queryClient, invalidates);
      }
      return;
    }
    attempt.id = null;
    attempt.isSaved = true;
    void invalidatePaths(queryClient, invalidates);
    if (successMessage) {
      showToast(successMessage);
    }
    onSuccess?.(result);
  }

  async function submitOnce() {
    const attempt = attemptRef.current;
    if (attempt.isSending) {
      return;
    }
    attempt.isSending = true;
    attempt.isSaved = false;
    setSubmitError(null);
    try {
      await form.handleSubmit(saveValues, options.onInvalid)();
    } finally {
      attempt.isSending = false;
    }
  }

  return {
    ...form,
    submit: () => void submitOnce(),
    submitError,
    isSaved: () => attemptRef.current.isSaved,
    restart: (values) => {
      attemptRef.current.id = null;
      attemptRef.current.isSaved = false;
      setSubmitError(null);
      form.reset(values ?? defaultValues);
    },
  };
}
