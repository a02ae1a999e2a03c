import { useEffect } from 'react';
import { device } from '../platform/device';
import { sessionService } from '../services/session.service';
import { socketService } from '../services/socket.service';
import { refresh } from './cache';
import { useChatUpdates } from './useChats';
import { useEventUpdates } from './useEvents';
import { useNoticeUpdates } from './useNotices';
import { useMe } from './useProfile';
import { useSocketEvent } from './useSocketEvent';
import { useTeamUpdates } from './useTeams';

/** Keeps a signed-in app in step with the server. */
export function useLiveUpdates(): void {
  useEffect(() => socketService.open(), []);
  useChatUpdates();
  useEventUpdates();
  useNoticeUpdates();
  useTeamUpdates();
  useSocketEvent('connect', () => refresh(['me', 'notices']));
  useSocketEvent('account:update', () => refresh(['me']));

  const { data: me, dataUpdatedAt } = useMe();
  const readOnly = me?.readOnly;
  useEffect(() => {
    if (readOnly !== undefined) void sessionService.update({ readOnly });
  }, [readOnly, dataUpdatedAt]);

  useEffect(() => {
    const { push } = device();
    void push?.register();
    return push?.onMessage(() => void refresh(['notices']));
  }, []);
}
