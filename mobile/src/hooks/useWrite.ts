import { onlineManager, useMutation } from '@tanstack/react-query';
import { toast } from '../utils/toast';
import { refresh, type Resource } from './cache';

interface Write<Input, Result> {
  send: (input: Input) => Promise<Result>;
  /** What the write can change. My content is always among them. */
  refreshes: readonly Resource[] | 'all';
  /** Puts the result into the cache. Without it, `isPending` stays true until the refresh is complete. */
  updateCache?: (result: Result, input: Input) => unknown;
  /** Delays `submit` and `onDone` until the refresh is complete, for a screen that closes onto the changed list. */
  awaitsRefresh?: boolean;
}

/** Also resolves if the device goes offline, which pauses a refetch until it reconnects. */
function refreshWhileOnline(resources: readonly Resource[] | 'all'): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      if (!isOnline) resolve();
    });
    void refresh(resources).then(resolve).finally(unsubscribe);
  });
}

/** A write to the server. A button calls `run`, which shows a failure as a toast; a form calls `submit`, which throws it. */
export function useWrite<Input = void, Result = void>({
  send,
  refreshes,
  updateCache,
  awaitsRefresh,
}: Write<Input, Result>) {
  const refreshMutation = useMutation({
    mutationFn: () => refreshWhileOnline(refreshes === 'all' ? refreshes : [...refreshes, 'ownContent']),
  });
  const {
    mutateAsync,
    isPending: isSending,
    isSuccess,
    variables,
  } = useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: updateCache,
    // A refusal often means that what the screen showed was out of date.
    async onSettled(_, error) {
      if (awaitsRefresh && !error) await refreshMutation.mutateAsync();
      else refreshMutation.mutate();
    },
  });
  const isPending = isSending || (isSuccess && !updateCache && refreshMutation.isPending);
  return {
    isPending,
    pendingInput: isPending ? variables : undefined,
    submit: (input: Input) => mutateAsync(input),
    run: (input: Input, onDone?: (result: Result) => unknown) =>
      void mutateAsync(input).then(onDone, toast.failed),
  };
}
