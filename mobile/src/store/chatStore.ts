import { create } from 'zustand';
import type { LocalMedia } from '../platform/files';
import { createAccountStore } from './accountStore';

/** A message that the server has not acknowledged. */
export interface Unsent {
  clientId: string;
  conversationId: string;
  text: string;
  photos: LocalMedia[];
  /** The addresses of as many of its photos as have been uploaded. */
  photoUrls: string[];
  /** Why the server refused it. Only its sender tries such a message again. */
  refusal?: string;
}

export const useChatStore = createAccountStore<{ outbox: Unsent[]; deletionsCheckedAt?: string }>('chat', {
  outbox: [],
});

/** Which unsent messages are on their way, by `clientId`. After a restart none is. */
export const useSendingMessagesStore = create<Record<string, boolean>>(() => ({}));
