import { useMutation } from '@tanstack/react-query';
import { toast } from '../utils/toast';
import { refresh, type Resource } from './cache';

interface Write<Input, Result> {
  send: (input: Input) => Promise<Result>;
  /** What the write can change. My content is always among them. */
  refreshes: readonly Resource[] | 'all';
  /** Puts the result into the cache, ahead of the refresh. */
  onSuccess?: (result: Result, input: Input) => unknown;
}

/** A write to the server. A button calls `run`, which shows a failure as a toast; a form calls `submit`, which throws it. */
export function useWrite<Input = void, Result = void>({ send, refreshes, onSuccess }: Write<Input, Result>) {
  const refreshMutation = useMutation({
    mutationFn: () => refresh(refreshes === 'all' ? refreshes : [...refreshes, 'ownContent']),
  });
  const {
    mutateAsync,
    isPending: isSending,
    isSuccess,
    variables,
  } = useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess,
    // A refusal often means that what the screen showed was out of date.
    onSettled: () => refreshMutation.mutate(),
  });
  // Without `onSuccess`, the screen offers the same action until the refresh is complete.
  const isPending = isSending || (isSuccess && !onSuccess && refreshMutation.isPending);
  return {
    isPending,
    pendingInput: isPending ? variables : undefined,
    submit: (input: Input) => mutateAsync(input),
    run: (input: Input, onDone?: (result: Result) => unknown) =>
      void mutateAsync(input).then(onDone, toast.failed),
  };
}
