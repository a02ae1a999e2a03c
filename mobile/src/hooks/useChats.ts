import type { Conversation } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { chatService } from '../services/chat.service';
import { outboxService } from '../services/outbox.service';
import { queryClient } from '../services/queryCache';
import { threadCache } from '../services/threadCache';
import { refresh } from './cache';
import { FLEETING, useList, type List } from './useList';
import { useListedItem } from './useListedItem';
import { useMe } from './useProfile';
import { useFailedConversationIds } from './useMessages';
import { useSocketEvent } from './useSocketEvent';
import { useWrite } from './useWrite';

/** The server lists only conversations with a stored message, so one whose first message failed is prepended here. */
export function useConversations(): List<Conversation> {
  const list = useList(['conversations', 'list'], chatService.list);
  const unlistedIds = useFailedConversationIds().filter(
    (id) => !!list.query.data && !list.items.some((conversation) => conversation.id === id),
  );
  const unlistedConversations = useQueries({
    queries: unlistedIds.map((id) => ({
      ...FLEETING,
      queryKey: ['conversations', id],
      queryFn: () => chatService.read(id),
    })),
    combine: (results) => results.flatMap(({ data }) => data ?? []),
  });
  const items = useMemo(() => [...unlistedConversations, ...list.items], [unlistedConversations, list.items]);
  return { ...list, items };
}

/** The badge count of the Chats tab: 0 while the Messages toggle in Settings is off. */
export function useUnreadChats(): number {
  const isMuted = useMe().data?.mutedNotices.includes('messages');
  const { data } = useQuery({ queryKey: ['conversations', 'unread'], queryFn: chatService.unread });
  return data && !isMuted ? data.count : 0;
}

export const useConversation = (id: string) =>
  useListedItem(['conversations', id], () => chatService.read(id));

/** Opens the thread with a player, or the one about a listing. */
export function useStartConversation() {
  const navigation = useNavigation();
  const { run, isPending } = useWrite({
    send: chatService.open,
    refreshes: ['listings'],
    updateCache: (conversation) => queryClient.setQueryData(['conversations', conversation.id], conversation),
  });

  function showConversation({ id }: Conversation): void {
    if (!navigation.isFocused()) return;
    // A thread links to its listing and its player, whose Message button would otherwise stack a second copy of it.
    const previousParams: { id?: string } | undefined = navigation.getState()?.routes.at(-2)?.params;
    if (previousParams?.id === id) navigation.goBack();
    else navigation.navigate('Conversation', { id });
  }

  const open = (userId: string, listingId?: string) => run({ userId, listingId }, showConversation);
  return { open, isPending };
}

export function useChatUpdates(): void {
  const refreshConversations = useThrottledCallback(() => void refresh(['conversations']), 500);
  useEffect(() => outboxService.restorePhotos(), []);
  useSocketEvent('message:new', (message) => {
    threadCache.add(message);
    outboxService.markDelivered(message.clientId);
  });
  useSocketEvent('conversation:update', ({ id, hasDeletions }) => {
    if (hasDeletions) threadCache.scrub(id);
    refreshConversations();
  });
  useSocketEvent('connect', () => {
    // If this fails, the next connection asks again from the same moment.
    threadCache.catchUp().catch(() => undefined);
    outboxService.resume();
  });
}
