import { act, screen, waitFor } from '@testing-library/react-native';
import { VideoView } from 'expo-video';
import { useCreatePost, useFeed } from '../src/hooks/usePosts';
import { PostDetailScreen } from '../src/screens/Feed/PostDetailScreen';
import { VideoPlayerScreen } from '../src/screens/Feed/VideoPlayerScreen';
import { commentsService, postsService } from '../src/services/posts.service';
import { browse } from '../src/store/placeStore';
import {
  createPage,
  fillField,
  mockFirstResponse,
  pressControl,
  renderQueryHook,
  renderScreen,
} from './support/render-screen';

const AUTHOR = { id: 'ann', displayName: 'Ann Archer' };
const CREATED_AT = '2026-01-01T20:00:00Z';
const POST = {
  id: 'post',
  author: AUTHOR,
  text: 'First break and run',
  media: [],
  distanceKm: null,
  likeCount: 0,
  commentCount: 0,
  createdAt: CREATED_AT,
};
const COMMENT = { id: 'comment', author: AUTHOR, text: 'Well played', createdAt: CREATED_AT };

beforeAll(() => browse({ kind: 'home' }));

async function sendComment(text: string) {
  await fillField('Add a comment', text);
  await pressControl('Send comment');
}

async function renderPost() {
  mockFirstResponse(postsService, 'read', POST);
  mockFirstResponse(commentsService, 'list', createPage());
  await renderScreen(PostDetailScreen, { id: POST.id });
}

test('a new post is in the feed before the feed is refetched', async () => {
  mockFirstResponse(postsService, 'list', createPage());
  mockFirstResponse(postsService, 'create', POST);
  const result = renderQueryHook(() => ({ feed: useFeed(), createPost: useCreatePost() }));
  await waitFor(() => expect(result.current.feed.query.data).toBeDefined());

  await act(() => result.current.createPost.submit({ text: POST.text }));

  await waitFor(() => expect(result.current.feed.items).toEqual([POST]));
});

test('a new comment is listed and counted before the post is refetched', async () => {
  mockFirstResponse(commentsService, 'create', COMMENT);
  await renderPost();

  await sendComment(COMMENT.text);

  expect(await screen.findByLabelText('Options for the comment by Ann Archer')).toBeOnTheScreen();
  expect(await screen.findByLabelText('1 comment')).toBeOnTheScreen();
});

test('clearing a rejected comment clears its error', async () => {
  await renderPost();
  await sendComment('x'.repeat(501));
  await screen.findByText('Use at most 500 characters');

  await fillField('Add a comment', '');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('the video player shows a spinner while it buffers', async () => {
  await renderScreen(VideoPlayerScreen, { url: 'https://cuetown.test/clip.mp4' });
  await screen.findByText('Video');
  const { player } = screen.UNSAFE_getByType(VideoView).props;

  act(() => player.emit('statusChange', { status: 'loading' }));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
