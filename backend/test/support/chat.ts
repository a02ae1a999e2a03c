import { randomUUID } from 'node:crypto';
import type { Client } from './client.js';

export const A_CUE = {
  title: 'Maple playing cue, 19 oz',
  category: 'cue',
  condition: 'used',
  priceMinor: 24950,
  currency: 'USD',
};

export const sell = (seller: Client, fields = {}) => seller.post('/listings', { ...A_CUE, ...fields });

/** One player's end of their conversation with another. `say` answers the acknowledgement. */
export async function talk(player: Client, other: Client, listingId?: string) {
  const { id } = await player.post('/conversations', { userId: other.id, listingId });
  const socket = await player.connect();
  return {
    id,
    socket,
    say: (text?: string, fields = {}) =>
      socket.emitWithAck('message:send', { conversationId: id, clientId: randomUUID(), text, ...fields }),
    conversation: () => player.get(`/conversations/${id}`),
    /** Oldest first. */
    messages: async () => (await player.all(`/conversations/${id}/messages`)).reverse(),
    heard: (event: string) => socket.heard.filter(({ name }) => name === event).map(({ payload }) => payload),
  };
}
