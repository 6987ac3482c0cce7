import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ApiClient } from '../api/client';
import type { RequestError } from '../api/requestError';
import { useRuntime } from './useRuntime';

export interface Check {
  isBusy: boolean;
  /** The last failure, until a field is edited. */
  error: RequestError | null;
  /** Validates the form and sends it. Does nothing while a request is in flight. */
  submit: () => void;
}

/** Runs a check or a lookup from `form`. The result goes to `onResult` and is never stored. */
export function useCheck<Values extends FieldValues, Result>(
  form: UseFormReturn<Values>,
  sendRequest: (apiClient: ApiClient, values: Values) => Promise<Result>,
  onResult: (result: Result) => void,
): Check {
  const { apiClient } = useRuntime();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (values: Values) => sendRequest(apiClient, values),
  });
  // A second tap can arrive before the render that disables the button.
  const isInFlightRef = useRef(false);

  useEffect(
    () => (error ? form.subscribe({ formState: { values: true }, callback: reset }) : undefined),
    [error, form, reset],
  );

  function sendValues(values: Values) {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    Keyboard.dismiss();
    mutate(values, { onSuccess: onResult, onSettled: () => (isInFlightRef.current = false) });
  }

  return { isBusy: isPending, error, submit: () => void form.handleSubmit(sendValues)() };
}
