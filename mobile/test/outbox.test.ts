import { waitFor } from '@testing-library/react-native';
import { installDevice } from '../src/platform/device';
import { chatService } from '../src/services/chat.service';
import { mediaService } from '../src/services/media.service';
import { outboxService } from '../src/services/outbox.service';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const PHOTO = { uri: 'file:///photo.jpg', kind: 'photo' };

let sentTexts: string[];

beforeEach(() => {
  sentTexts = [];
  installDevice({ apiUrl: 'https://cuetown.test', files: { keep: async () => {} } });
  jest.spyOn(chatService, 'send').mockImplementation(async (message) => {
    sentTexts.push(message.text);
    return message;
  });
});

test('a text is sent after an earlier photo of the same conversation', async () => {
  jest.spyOn(mediaService, 'upload').mockResolvedValue({ url: 'https://cuetown.test/photo.jpg' });

  outboxService.send({ conversationId: 'ann', text: 'Photo', photos: [PHOTO] });
  outboxService.send({ conversationId: 'ann', text: 'Text', photos: [] });

  await waitFor(() => expect(sentTexts).toEqual(['Photo', 'Text']));
});

test('a pending upload does not delay another conversation', async () => {
  jest.spyOn(mediaService, 'upload').mockReturnValue(new Promise(() => {}));

  outboxService.send({ conversationId: 'ben', text: 'Photo', photos: [PHOTO] });
  outboxService.send({ conversationId: 'cleo', text: 'Text', photos: [] });

  await waitFor(() => expect(sentTexts).toEqual(['Text']));
});
