import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { playerFilters } from '../src/hooks/usePlayers';
import { venueFilters } from '../src/hooks/useVenues';
import { installDevice } from '../src/platform/device';
import { phoneFiles } from '../src/platform/native/files';
import { ComposerScreen } from '../src/screens/Feed/ComposerScreen';
import { chatService } from '../src/services/chat.service';
import { mediaService } from '../src/services/media.service';
import { outboxService } from '../src/services/outbox.service';
import { postsService } from '../src/services/posts.service';
import { usersService } from '../src/services/users.service';
import { loadAccountStores } from '../src/store/accountStore';
import { mockFirstResponse, mockPendingResponse, pressControl, renderScreen } from './support/render-screen';

// Installed apps have stored these literal values. If a format changes, migrate it and keep the literal.
const BUSINESS_ID = '7c1d2f4e-3a5b-4c6d-8e9f-0a1b2c3d4e5f';
const STORAGE_ENTRIES = {
  'cuetown.postDrafts': `{"state":{
    "own":{"clientId":"5b0c3f0e-8a51-4d7c-9f0b-2f6d1c7e4a10","text":"New cue day","showNearby":true},
    "${BUSINESS_ID}":{"clientId":"9d8c7b6a-5f4e-4d3c-8b2a-1f0e9d8c7b6a","text":"New cloth","showNearby":false}
  },"version":0}`,
  'cuetown.chat': `{"state":{"outbox":[
    {"conversationId":"ben","text":"Look","photos":[{"uri":"file:///cache/tip.jpg","kind":"photo"}],"clientId":"m1","photoUrls":[]}
  ]},"version":0}`,
  'cuetown.filters': `{"state":{
    "players":{"radiusKm":50,"skill":"pro","upForGame":true},
    "venues":{"view":"list","type":"hall","tableKind":"snooker"}
  },"version":0}`,
};
const DOCUMENT_FILES = {
  'kept/own/list.json': '[{"uri":"file:///cache/cue.jpg","kind":"photo"}]',
  'kept/own/cue.jpg': 'cue-photo',
  'kept/message-m1/list.json': '[{"uri":"file:///cache/tip.jpg","kind":"photo"}]',
  'kept/message-m1/tip.jpg': 'tip-photo',
};

beforeAll(async () => {
  installDevice({ apiUrl: 'https://cuetown.test', files: phoneFiles });
  for (const [key, value] of Object.entries(STORAGE_ENTRIES)) await AsyncStorage.setItem(key, value);
  for (const [path, content] of Object.entries(DOCUMENT_FILES)) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(content);
  }
  await loadAccountStores();
  // The URL ends with the file's content, which shows that the persisted copy was uploaded.
  jest
    .spyOn(mediaService, 'upload')
    .mockImplementation(async ({ uri }) => ({ url: `https://cuetown.test/${await new File(uri).text()}` }));
});

async function submitComposer(params?: object) {
  mockFirstResponse(usersService, 'me', { discoverable: false });
  const createPost = mockPendingResponse(postsService, 'create');
  await renderScreen(ComposerScreen, params);
  await pressControl('Post');
  return createPost;
}

test("a player's stored draft is posted with its text, photo, audience and clientId", async () => {
  expect(await submitComposer()).toHaveBeenLastCalledWith({
    clientId: '5b0c3f0e-8a51-4d7c-9f0b-2f6d1c7e4a10',
    text: 'New cue day',
    showNearby: true,
    mediaUrls: ['https://cuetown.test/cue-photo'],
  });
});

test("a business's stored draft is posted as that business", async () => {
  const business = { id: BUSINESS_ID, name: 'Corner Pocket' };

  expect(await submitComposer({ business })).toHaveBeenLastCalledWith(
    expect.objectContaining({
      clientId: '9d8c7b6a-5f4e-4d3c-8b2a-1f0e9d8c7b6a',
      text: 'New cloth',
      businessId: BUSINESS_ID,
    }),
  );
});

test('a stored outbox message is sent with its photo and clientId', async () => {
  const sendMessage = mockPendingResponse(chatService, 'send');

  outboxService.restorePhotos();
  outboxService.resume();

  await waitFor(() =>
    expect(sendMessage).toHaveBeenCalledWith({
      conversationId: 'ben',
      clientId: 'm1',
      text: 'Look',
      photoUrls: ['https://cuetown.test/tip-photo'],
    }),
  );
});

test.each([
  { name: 'player', filters: playerFilters, expected: { radiusKm: 50, skill: 'pro', upForGame: true } },
  { name: 'venue', filters: venueFilters, expected: { view: 'list', type: 'hall', tableKind: 'snooker' } },
])('stored $name filters are restored', ({ filters, expected }) => {
  expect(renderHook(filters.useValues).result.current).toMatchObject(expected);
});
