import type { Conversation } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { chatService } from '../services/chat.service';
import { outboxService } from '../services/outbox.service';
import { queryClient } from '../services/queryCache';
import { threadCache } from '../services/threadCache';
import { refresh } from './cache';
import { useList } from './useList';
import { useListedItem } from './useListedItem';
import { useMe } from './useProfile';
import { useSocketEvent } from './useSocketEvent';
import { useWrite } from './useWrite';

export const useConversations = () => useList(['conversations', 'list'], chatService.list);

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
  useSocketEvent('message:new', (message) => threadCache.add(message));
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
