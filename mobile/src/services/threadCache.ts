import type { Conversation, Message } from '@cuetown/contract';
import { useChatStore } from '../store/chatStore';
import { currentSession } from '../store/sessionStore';
import { chatService } from './chat.service';
import { isPaged, mapItems, queryClient, restartQueries } from './queryCache';

/** A Chats list that no screen shows is not refetched, so it would keep a deleted `lastMessage`. */
function clearInactivePreview(conversationId: string): void {
  const clearPreview = (conversation: Conversation) =>
    conversation.id === conversationId ? { ...conversation, lastMessage: null } : conversation;
  queryClient.setQueriesData(
    { queryKey: ['conversations', 'list'], type: 'inactive' },
    (data: unknown) => mapItems<Conversation>(data, (conversations) => conversations.map(clearPreview)),
    { updatedAt: 0 },
  );
}

/** Keeps the cached threads in step with the server. */
export const threadCache = {
  /** Puts a message in its place, once. */
  add(message: Message): void {
    const queryKey = ['messages', message.conversationId];
    const state = queryClient.getQueryState(queryKey);
    if (!state) return;
    const { data, dataUpdatedAt, isInvalidated, fetchStatus } = state;
    if (
      isPaged<Message>(data) &&
      !data.pages.some(({ items }) => items.some(({ id }) => id === message.id))
    ) {
      const withMessage = (items: Message[]) =>
        [message, ...items].sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));
      const updatedData = mapItems<Message>(data, (items, pageIndex) =>
        pageIndex === 0 ? withMessage(items) : items,
      );
      queryClient.setQueryData(queryKey, updatedData, { updatedAt: dataUpdatedAt });
    }
    if (isInvalidated || fetchStatus !== 'idle') void restartQueries({ queryKey });
  },

  /** Gets deleted messages off the phone: an open thread is loaded again, and a closed one is dropped. */
  scrub(conversationId: string): void {
    const queryKey = ['messages', conversationId];
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    clearInactivePreview(conversationId);
    void restartQueries({ queryKey });
  },

  /** Fetches what happened while the socket was down. */
  async catchUp(): Promise<void> {
    void restartQueries({ queryKey: ['conversations'] });
    void restartQueries({ queryKey: ['messages'] });
    const askedAs = currentSession()?.userId;
    const { conversationIds, checkedAt } = await chatService.deletions(
      useChatStore.getState().deletionsCheckedAt,
    );
    if (currentSession()?.userId !== askedAs) return;
    for (const id of conversationIds) threadCache.scrub(id);
    useChatStore.setState({ deletionsCheckedAt: checkedAt });
  },
};
