import type { Acknowledgement } from '@cuetown/contract';
import { io } from 'socket.io-client';
import { Refused, type ApiClient } from '../api-client.js';
import { clientIdFor, type Town } from './town.js';

/** Maya's chats. The other player speaks first, and they take turns. */
const CHATS = {
  Li: [
    'Do you ever play snooker?',
    'Badly, but happily.',
    'That is how we all play it. Thursday?',
    'Thursday works.',
  ],
  Marcus: ['Good match last night. You are playing second next week.'],
  Dana: [
    'Are you around later? I feel like some 9-ball.',
    'Always. Corner Pocket?',
    'I will get us the table by the window.',
  ],
};

async function sendMessage(sender: ApiClient, conversationId: string, text: string): Promise<void> {
  const socket = io(sender.url, { auth: { token: sender.accessToken }, transports: ['websocket'] });
  const sent = socket
    .timeout(15_000)
    .emitWithAck('message:send', { conversationId, clientId: clientIdFor(text), text });
  const answer = (await sent.finally(() => socket.close())) as Acknowledgement<object>;
  if (!answer.ok) throw new Refused(answer.error.message);
}

export async function seedChats(town: Town): Promise<void> {
  for (const [name, lines] of Object.entries(CHATS)) {
    const { id } = await town.as(name).post<{ id: string }>('/conversations', { userId: town.as('Maya').id });
    for (const [index, line] of lines.entries()) {
      const sender = town.as(index % 2 ? 'Maya' : name);
      await sender.post(`/conversations/${id}/read`, {});
      await sendMessage(sender, id, line);
    }
  }
}
