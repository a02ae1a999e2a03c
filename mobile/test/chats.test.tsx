import { act, fireEvent, screen } from '@testing-library/react-native';
import { useChatUpdates } from '../src/hooks/useChats';
import { ChatsScreen } from '../src/screens/Chats/ChatsScreen';
import { MessageBox } from '../src/screens/Chats/MessageBox';
import { chatService } from '../src/services/chat.service';
import { noticesService } from '../src/services/notices.service';
import { socketService } from '../src/services/socket.service';
import { usersService } from '../src/services/users.service';
import { useChatStore } from '../src/store/chatStore';
import { useDialogStore } from '../src/store/dialogStore';
import { createPage, mockFirstResponse, renderQueryHook, renderScreen } from './support/render-screen';

jest.mock('../src/utils/photos', () => ({ pickPhotos: () => new Promise(() => {}) }));

const CONVERSATION = {
  id: 'conversation',
  player: { id: 'ben', displayName: 'Ben' },
  lastMessage: { senderId: 'ben', text: 'Answer me', photos: [], createdAt: new Date().toISOString() },
  unreadCount: 0,
};

async function renderChats(conversation) {
  mockFirstResponse(usersService, 'me', { displayName: 'Ann' });
  mockFirstResponse(noticesService, 'unread', { count: 0 });
  mockFirstResponse(chatService, 'list', createPage(conversation));
  await renderScreen(ChatsScreen);
}

test("Chats does not preview a blocked player's message", async () => {
  await renderChats({ ...CONVERSATION, blockedByMe: true });

  await screen.findByText('Blocked');

  expect(screen.queryByText('Answer me')).not.toBeOnTheScreen();
});

test('Chats marks a conversation that has a failed message', async () => {
  useChatStore.setState({ outbox: [{ clientId: 'failed', conversationId: CONVERSATION.id }] });

  await renderChats(CONVERSATION);

  expect(await screen.findByText('Message not sent')).toBeOnTheScreen();
});

test('Send is disabled while picked photos are being resized', async () => {
  await renderScreen(MessageBox);
  fireEvent.changeText(await screen.findByLabelText('Write a message'), 'Look');
  expect(screen.getByLabelText('Send')).toBeEnabled();

  fireEvent.press(screen.getByLabelText('Add a photo'));
  act(() => void useDialogStore.getState().menu.items[0].onPress());

  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('Chats lists a conversation whose first message failed', async () => {
  const unlistedConversation = {
    id: 'unlisted',
    player: { id: 'cleo', displayName: 'Cleo' },
    unreadCount: 0,
  };
  useChatStore.setState({ outbox: [{ clientId: 'failed', conversationId: unlistedConversation.id }] });
  mockFirstResponse(chatService, 'read', unlistedConversation);

  await renderChats(CONVERSATION);

  expect(await screen.findByLabelText('Cleo · Message not sent')).toBeOnTheScreen();
});

test('message:new removes an unacknowledged message from the outbox', () => {
  const message = { clientId: 'unacknowledged', conversationId: CONVERSATION.id, photos: [] };
  useChatStore.setState({ outbox: [message] });
  const addListener = jest.spyOn(socketService, 'on').mockReturnValue(jest.fn());
  renderQueryHook(useChatUpdates);
  const [, messageListener] = addListener.mock.calls.find(([eventName]) => eventName === 'message:new');

  act(() => messageListener(message));

  expect(useChatStore.getState().outbox).toEqual([]);
});
