import { createContext, use, useLayoutEffect } from 'react';

/** Provided by `FormScreen`. It adds `delta` to the number of locks on the submit button. */
export const SubmitLockContext = createContext<((delta: 1 | -1) => void) | undefined>(undefined);

/** Disables the submit button of the enclosing `FormScreen` while `isLocked` is true. */
export function useSubmitLock(isLocked: boolean): void {
  const changeLockCount = use(SubmitLockContext);
  useLayoutEffect(() => {
    if (!isLocked) return undefined;
    changeLockCount?.(1);
    return () => changeLockCount?.(-1);
  }, [isLocked, changeLockCount]);
}
