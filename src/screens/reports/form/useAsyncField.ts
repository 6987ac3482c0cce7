import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import type { View } from 'react-native';
import { useRevealView } from '../../../components/ScreenScrollView';
import type { ReportFieldsProps } from './fieldProps';

/**
 * Binds a field whose value comes from the device. While `isPending`, Submit fails with
 * `pendingMessage`, so that a report never leaves without what the citizen asked to attach.
 */
export function useAsyncField<Name extends 'position' | 'photos'>(
  form: ReportFieldsProps['form'],
  name: Name,
  pendingMessage: string,
) {
  const revealView = useRevealView();
  const frameRef = useRef<View>(null);
  const [isPending, setIsPending] = useState(false);
  const pendingTaskRef = useRef<Promise<unknown> | null>(null);
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: () => !pendingTaskRef.current || pendingMessage },
  });
  useImperativeHandle(field.ref, () => ({ focus: () => revealView(frameRef.current) }));

  function endTask() {
    pendingTaskRef.current = null;
    setIsPending(false);
    form.clearErrors(name);
  }

  /** Does nothing while another task is pending, and drops the result of a task that was ended. */
  async function runTask<Result>(start: () => Promise<Result>, onResult: (result: Result) => void) {
    if (pendingTaskRef.current) {
      return;
    }
    const task = start();
    pendingTaskRef.current = task;
    setIsPending(true);
    const result = await task;
    if (pendingTaskRef.current === task) {
      endTask();
      onResult(result);
    }
  }

  return {
    value: field.value,
    setValue: (value: typeof field.value) => field.onChange(value),
    errorMessage: fieldState.error?.message,
    frameRef,
    isPending,
    runTask,
    endTask,
  };
}
