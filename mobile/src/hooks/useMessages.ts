import type { Message } from '@cuetown/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { i18n } from '../i18n';
import { chatService } from '../services/chat.service';
import { outboxService } from '../services/outbox.service';
import { useChatStore, useSendingMessagesStore } from '../store/chatStore';
import { AFFECTED_RESOURCES } from './affectedResources';
import { patchCached } from './cache';
import { deleteContent } from './deleteContent';
import { useList } from './useList';
import { useIsOnline, useMyId } from './useSession';

export const outbox: Pick<typeof outboxService, 'send' | 'resend' | 'discard'> = outboxService;

const onAppFocusChange = (listener: () => void) => focusManager.subscribe(listener);

/** Marks messages as read while they are in front of the reader. If that fails, they stay unread. */
function useMarkRead(conversationId: string, until: string | undefined): void {
  const isAppInFront = useSyncExternalStore(onAppFocusChange, () => focusManager.isFocused());
  const isShown = useIsFocused() && isAppInFront;
  const isOnline = useIsOnline();
  useEffect(() => {
    if (until && isShown && isOnline) chatService.markRead(conversationId, until).catch(() => undefined);
  }, [conversationId, until, isShown, isOnline]);
}

/** A thread's stored messages, and those that are still to be sent. Both are newest first. */
export function useThread(conversationId: string) {
  const myId = useMyId();
  const list = useList(['messages', conversationId], (page) => chatService.messages(conversationId, page));
  useMarkRead(conversationId, list.items.find(({ senderId }) => senderId !== myId)?.createdAt);
  // A message whose acknowledgement was lost is in both until it has been resent.
  const stored = new Set(list.items.map(({ senderId, clientId }) => senderId === myId && clientId));
  const unsent = useChatStore((state) => state.outbox)
    .filter((message) => message.conversationId === conversationId && !stored.has(message.clientId))
    .reverse();
  return { list, unsent };
}

/** The conversations that have a failed message. */
export function useFailedConversationIds(): string[] {
  const sending = useSendingMessagesStore();
  const failedMessages = useChatStore((state) => state.outbox).filter(({ clientId }) => !sending[clientId]);
  return [...new Set(failedMessages.map(({ conversationId }) => conversationId))];
}

export function deleteMessage(message: Message): Promise<boolean> {
  const show = (shown: Message) => patchCached<Message>('messages', message.id, () => shown);
  return deleteContent({
    title: i18n.t('chat.delete.title'),
    message: i18n.t('chat.delete.message'),
    doneText: i18n.t('chat.delete.done'),
    ids: [message.id],
    // The message stays in its thread, as "Message deleted".
    from: AFFECTED_RESOURCES.message.filter((resource) => resource !== 'messages'),
    send() {
      show({ ...message, text: '', photos: [], deleted: true });
      return chatService.deleteMessage(message.id).catch((error: unknown) => {
        show(message);
        throw error;
      });
    },
  });
}
