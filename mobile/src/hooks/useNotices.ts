import { NOTICE_GROUP_OF } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { noticesService } from '../services/notices.service';
import { queryClient } from '../services/queryCache';
import { refresh } from './cache';
import { useList } from './useList';
import { useSocketEvent } from './useSocketEvent';

const UNREAD = ['notices', 'unread'];

const CHANGED_BY = {
  connections: ['connections', 'players'],
  comments: ['comments', 'posts'],
  events: ['events'],
  teams: ['teams'],
} as const;

export const useNotices = () => useList(['notices', 'list'], noticesService.list);

export const useUnreadNotices = (): number =>
  useQuery({ queryKey: UNREAD, queryFn: noticesService.unread }).data?.count ?? 0;

/** Clears the bell. The open list keeps its marks, so the reader sees what is new. If it fails, the bell stays lit. */
export function markNoticesRead(): void {
  noticesService.markRead().then(
    () => queryClient.invalidateQueries({ queryKey: UNREAD }),
    () => undefined,
  );
}

export function useNoticeUpdates(): void {
  useSocketEvent('notice:new', ({ kind }) => refresh(['notices', ...CHANGED_BY[NOTICE_GROUP_OF[kind]]]));
}
