import { NOTICE_GROUP_OF } from '@cuetown/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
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

const refreshUnreadCount = () => queryClient.invalidateQueries({ queryKey: UNREAD });

export function useNotices() {
  const list = useList(['notices', 'list'], noticesService.list);
  // A withdrawn notice lowers the count without a socket event.
  useEffect(() => void refreshUnreadCount(), [list.query.dataUpdatedAt]);
  return list;
}

export const useUnreadNotices = (): number =>
  useQuery({ queryKey: UNREAD, queryFn: noticesService.unread }).data?.count ?? 0;

/** Clears the bell. The open list keeps its marks, so the reader sees what is new. If it fails, the bell stays lit. */
export function markNoticesRead(): void {
  noticesService.markRead().then(refreshUnreadCount, () => undefined);
}

export function useNoticeUpdates(): void {
  useSocketEvent('notice:new', ({ kind }) => refresh(['notices', ...CHANGED_BY[NOTICE_GROUP_OF[kind]]]));
}
