import { randomUUID } from 'expo-crypto';
import { device } from '../platform/device';
import { useChatStore, useSendingStore, type Unsent } from '../store/chatStore';
import { isPassing, messageOf } from '../utils/failure';
import { toast } from '../utils/toast';
import { chatService } from './chat.service';
import { mediaService } from './media.service';
import { threadCache } from './threadCache';

const waiting = () => useChatStore.getState().outbox;
const find = (clientId: string) => waiting().find((unsent) => unsent.clientId === clientId);
const folderOf = (clientId: string) => `message-${clientId}`;

function update(clientId: string, change: Partial<Unsent>): void {
  const outbox = waiting().map((unsent) =>
    unsent.clientId === clientId ? { ...unsent, ...change } : unsent,
  );
  useChatStore.setState({ outbox });
}

let queue = Promise.resolve();

/** Work takes turns, so that messages arrive in the order in which they were written. */
function inTurn(work: () => Promise<void>): void {
  queue = queue.then(work).catch(toast.failed);
}

/** It looks the message up again after each upload, because its sender may have signed out meanwhile. */
async function deliver(clientId: string): Promise<void> {
  const unsent = find(clientId);
  if (!unsent) return;
  const { conversationId, text, photos, photoUrls } = unsent;
  const photo = photos[photoUrls.length];
  if (photo) {
    update(clientId, { photoUrls: [...photoUrls, (await mediaService.upload(photo)).url] });
    return deliver(clientId);
  }
  threadCache.add(await chatService.send({ conversationId, clientId, text, photoUrls }));
  outboxService.discard(unsent);
}

/** Holds each message, across restarts too, until the server has acknowledged it. */
export const outboxService = {
  send(message: Pick<Unsent, 'conversationId' | 'text' | 'photos'>): void {
    const unsent = { ...message, clientId: randomUUID(), photoUrls: [] };
    useChatStore.setState({ outbox: [...waiting(), unsent] });
    if (unsent.photos.length > 0) {
      const keeping = device().files.keep(folderOf(unsent.clientId), unsent.photos).catch(toast.failed);
      inTurn(() => keeping);
    }
    outboxService.resend(unsent);
  },

  resend({ clientId }: Unsent): void {
    useSendingStore.setState({ [clientId]: true });
    update(clientId, { refusal: undefined });
    inTurn(async () => {
      await deliver(clientId).catch((error: unknown) => {
        if (!isPassing(error)) update(clientId, { refusal: messageOf(error), photoUrls: [] });
      });
      useSendingStore.setState({ [clientId]: false });
    });
  },

  /** Sends again whatever the network, and not the server, held up. */
  resume(): void {
    for (const unsent of waiting()) if (!unsent.refusal) outboxService.resend(unsent);
  },

  discard({ clientId, photos }: Unsent): void {
    useChatStore.setState({ outbox: waiting().filter((unsent) => unsent.clientId !== clientId) });
    if (photos.length > 0) inTurn(() => device().files.keep(folderOf(clientId), []));
  },

  /** After a restart, photos are no longer where they were picked. */
  findKeptPhotos(): void {
    for (const { clientId } of waiting().filter(({ photos }) => photos.length > 0))
      inTurn(async () => update(clientId, { photos: await device().files.readKept(folderOf(clientId)) }));
  },
};
