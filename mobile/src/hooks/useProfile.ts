import type { MyProfile } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LocalMedia } from '../platform/files';
import { mediaService } from '../services/media.service';
import { queryClient } from '../services/queryCache';
import { sessionService } from '../services/session.service';
import { usersService } from '../services/users.service';
import { currentSession } from '../store/sessionStore';
import { useWrite } from './useWrite';

export const useMe = () =>
  useQuery({ queryKey: ['me'], queryFn: usersService.me, meta: { stored: 'always' } });

async function cacheProfile(profile: MyProfile): Promise<void> {
  if (profile.id !== currentSession()?.userId) return;
  queryClient.setQueryData(['me'], profile);
  await sessionService.update({ hasProfile: true });
}

/** Ends set-up if another device has completed it, since a second set-up would overwrite that profile. */
export function useSkipCompletedSetUp(): void {
  const hasProfile = !!useMe().data;
  useEffect(() => {
    if (hasProfile) void sessionService.update({ hasProfile });
  }, [hasProfile]);
}

/** A name, a photo or a home area shows in every kind of list. */
const useProfileWrite = <Input = void>(send: (input: Input) => Promise<MyProfile>) =>
  useWrite({ send, refreshes: 'all', updateCache: cacheProfile });

export const useSetUpProfile = () => useProfileWrite(usersService.setUp);
export const useEditProfile = () => useProfileWrite(usersService.edit);
export const useOfferGame = () => useProfileWrite(usersService.offerGame);
export const useWithdrawGame = () => useProfileWrite(usersService.withdrawGame);

/** A photo just picked, the URL of the saved one, or none. */
export type ProfilePhoto = LocalMedia | string | null;

export async function photoUrlFor(photo: ProfilePhoto): Promise<string | null> {
  return photo === null || typeof photo === 'string' ? photo : (await mediaService.upload(photo)).url;
}
