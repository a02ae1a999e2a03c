import { talk } from '../../backend/test/support/chat.js';
import { expect } from './index.js';

export async function sendMessage(phone, text: string) {
  await phone.fill({ 'Write a message': text });
  await phone.tap('Send');
}

/** Creates Ann and Ben, and a conversation in which Ben has sent `text`. `benChat` is Ben's API client for it. */
export async function createConversation(server, text = 'Hello') {
  const ann = await server.player({ displayName: 'Ann Lee' });
  const ben = await server.player({ displayName: 'Ben Ortiz' });
  const benChat = await talk(ben, ann);
  const { message } = await benChat.say(text);
  return { ann, ben, benChat, message };
}

export async function openThread(phone, displayName = 'Ben Ortiz') {
  await phone.tap(/^Chats/, new RegExp(`^${displayName}`));
  await expect(phone.control('Chat options')).toBeVisible();
}

/** The texts that the server has stored, oldest first. */
export const getMessageTexts = async (chat) => (await chat.messages()).map(({ text }) => text);
