import { CONTENT_KINDS } from '@cuetown/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ownDataScreens } from '../src/navigation/stacks/ownDataScreens';
import { api } from '../src/services/api';
import { ownDataService } from '../src/services/ownData.service';
import { usersService } from '../src/services/users.service';
import { useDialogStore } from '../src/store/dialogStore';
import { mapTab } from '../src/store/filterStore';
import { toast } from '../src/utils/toast';
import {
  answerQuestion,
  createPage,
  mockFirstResponse,
  pressControl,
  renderStack,
} from './support/render-screen';

const CREATED_AT = '2024-03-05T12:00:00.000Z';
const POSTS = ['First', 'Second'].map((text) => ({ id: text, text, createdAt: CREATED_AT }));
const COUNTS = { ...Object.fromEntries(CONTENT_KINDS.map((kind) => [kind, 0])), post: POSTS.length };
const COUNT_RESPONSE = { count: POSTS.length, before: '2024-03-06T00:00:00.000Z' };

/** Keeps calls of `ownDataService[method]` pending until the test calls the returned `resolve` or `reject`. */
function deferResponse(method: string) {
  const deferred = {};
  const response = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  jest.spyOn(ownDataService, method).mockReturnValue(response);
  return deferred;
}

async function openFromMyContent(rowLabel: string, items = POSTS) {
  mockFirstResponse(usersService, 'me', { id: 'user-1' });
  mockFirstResponse(api, 'get', COUNTS);
  jest.spyOn(ownDataService, 'listItems').mockResolvedValue(createPage(...items));
  await renderStack({ ...ownDataScreens, Home: () => null });
  await pressControl(rowLabel);
}

beforeEach(() => useDialogStore.setState({}, true));

test('the title counts a deletion before the server responds', async () => {
  deferResponse('deleteItems');
  await openFromMyContent('Posts, 2');
  await pressControl('Select: First');
  await pressControl('Delete 1 post');
  await answerQuestion(true);
  expect(await screen.findByText('1 post')).toBeOnTheScreen();
});

test('only a video post shows the video thumbnail', async () => {
  await openFromMyContent('Posts, 2', [
    { id: 'Clip', text: '', createdAt: CREATED_AT, hasVideo: true },
    POSTS[1],
  ]);
  expect(await screen.findAllByTestId('video-thumbnail')).toHaveLength(1);
});

test('"Delete all" is busy while its count loads', async () => {
  deferResponse('countItems');
  await openFromMyContent('Posts, 2');
  await pressControl('Delete all');
  expect(screen.getByLabelText('Delete all')).toBeBusy();
});

test('"Delete all" opens no confirmation after the user has left the screen', async () => {
  const countRequest = deferResponse('countItems');
  await openFromMyContent('Posts, 2');
  await pressControl('Delete all');
  await pressControl('Back');
  await act(async () => countRequest.resolve(COUNT_RESPONSE));
  expect(useDialogStore.getState().question).toBeUndefined();
});

test('the empty list of venues opens the map on Places', async () => {
  const setMapTab = jest.spyOn(mapTab, 'set');
  await openFromMyContent('Venues, 0', []);
  await pressControl('Open Map');
  expect(setMapTab).toHaveBeenCalledWith({ pane: 'places' });
});

test('a download that fails after the user has left the screen shows a toast', async () => {
  const showFailure = jest.spyOn(toast, 'failed');
  const download = deferResponse('downloadArchive');
  const error = new Error('Injected download failure');
  await openFromMyContent('Download my data');
  await pressControl('Download');
  await screen.findByText(/^Downloading/);
  await pressControl('Back');
  download.reject(error);
  await waitFor(() => expect(showFailure).toHaveBeenCalledWith(error));
});
