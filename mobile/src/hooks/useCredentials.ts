import type { MyProfile } from '@cuetown/contract';
import { authService } from '../services/auth.service';
import { patchCached } from './cache';
import { useWrite } from './useWrite';

/** Credential changes return no profile, so this applies `changes` ahead of the refetch. */
const patchCachedProfile = (userId: string, changes: Partial<MyProfile>) =>
  patchCached<MyProfile>('me', userId, (me) => ({ ...me, ...changes }));

export const useSendIdentityCode = () => useWrite({ send: authService.sendIdentityCode, refreshes: [] });

export const useChangePassword = (userId: string) =>
  useWrite({
    send: authService.changePassword,
    refreshes: ['me', 'devices'],
    updateCache: () => patchCachedProfile(userId, { hasPassword: true }),
  });

export const useRequestEmailChange = () => useWrite({ send: authService.requestEmailChange, refreshes: [] });

export const useConfirmEmailChange = (userId: string) =>
  useWrite({
    send: authService.confirmEmailChange,
    refreshes: ['me'],
    updateCache: (_, { email }) => patchCachedProfile(userId, { email, emailProven: true }),
  });
