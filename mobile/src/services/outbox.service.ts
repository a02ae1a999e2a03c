import { randomUUID } from 'expo-crypto';
import { device } from '../platform/device';
import { useChatStore, useSendingMessagesStore, type Unsent } from '../store/chatStore';
import { isPassing, messageOf } from '../utils/failure';
import { runSerially } from '../utils/serialQueue';
import { toast } from '../utils/toast';
import { chatService } from './chat.service';
import { mediaService } from './media.service';
import { threadCache } from './threadCache';

const getOutbox = () => useChatStore.getState().outbox;
const findUnsent = (clientId: string) => getOutbox().find((unsent) => unsent.clientId === clientId);
const getStorageName = (clientId: string) => `message-${clientId}`;

function updateMessage(clientId: string, change: Partial<Unsent>): void {
  const outbox = getOutbox().map((unsent) =>
    unsent.clientId === clientId ? { ...unsent, ...change } : unsent,
  );
  useChatStore.setState({ outbox });
}

/** One queue per conversation keeps its messages in order, and lets other conversations pass a slow upload. */
function enqueueTask({ conversationId }: Unsent, task: () => Promise<void>): void {
  runSerially(`conversation-${conversationId}`, task).catch(toast.failed);
}

/** Reads the message from the outbox again after each upload, because a sign-out may have removed it. */
async function deliverMessage(clientId: string): Promise<void> {
  const unsent = findUnsent(clientId);
  if (!unsent) return;
  const { conversationId, text, photos, photoUrls } = unsent;
  const photo = photos[photoUrls.length];
  if (photo) {
    updateMessage(clientId, { photoUrls: [...photoUrls, (await mediaService.upload(photo)).url] });
    return deliverMessage(clientId);
  }
  threadCache.add(await chatService.send({ conversationId, clientId, text, photoUrls }));
  outboxService.discard(unsent);
}

/** Persists each message until the server has acknowledged it. */
export const outboxService = {
  send(message: Pick<Unsent, 'conversationId' | 'text' | 'photos'>): void {
    const unsent = { ...message, clientId: randomUUID(), photoUrls: [] };
    useChatStore.setState({ outbox: [...getOutbox(), unsent] });
    if (unsent.photos.length > 0) {
      const copying = device().files.keep(getStorageName(unsent.clientId), unsent.photos).catch(toast.failed);
      enqueueTask(unsent, () => copying);
    }
    outboxService.resend(unsent);
  },

  resend(unsent: Unsent): void {
    const { clientId } = unsent;
    useSendingMessagesStore.setState({ [clientId]: true });
    updateMessage(clientId, { refusal: undefined });
    enqueueTask(unsent, async () => {
      await deliverMessage(clientId).catch((error: unknown) => {
        if (!isPassing(error)) updateMessage(clientId, { refusal: messageOf(error), photoUrls: [] });
      });
      useSendingMessagesStore.setState({ [clientId]: false });
    });
  },

  /** Resends every message that has no `refusal`. */
  resume(): void {
    for (const unsent of getOutbox()) if (!unsent.refusal) outboxService.resend(unsent);
  },

  discard(unsent: Unsent): void {
    const { clientId, photos } = unsent;
    useChatStore.setState({ outbox: getOutbox().filter((message) => message.clientId !== clientId) });
    if (photos.length > 0) enqueueTask(unsent, () => device().files.keep(getStorageName(clientId), []));
  },

  /** Discards a message that the server has stored, even if its acknowledgement timed out. */
  markDelivered(clientId: string): void {
    const unsent = findUnsent(clientId);
    if (unsent) outboxService.discard(unsent);
  },

  /** Points `photos` at their persisted copies, because the picker's URIs do not survive a restart. */
  restorePhotos(): void {
    for (const unsent of getOutbox().filter(({ photos }) => photos.length > 0)) {
      enqueueTask(unsent, async () => {
        const photos = await device().files.readKept(getStorageName(unsent.clientId));
        updateMessage(unsent.clientId, { photos });
      });
    }
  },
};
