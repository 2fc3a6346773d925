import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { showErrorToast } from './toasts';

/**
 * Wraps an event handler that changes data. `run` is ignored while an earlier call is pending, so
 * a double tap acts once. A failure goes to `onError`, which defaults to a toast.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: Error) => void = showErrorToast,
) {
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (invoke: () => Promise<unknown>) => invoke(),
    onError: (error) => onError(error),
    onSettled: () => void (isRunningRef.current = false),
  });
  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(() => action(...args));
  }
  return { run, isPending };
}
