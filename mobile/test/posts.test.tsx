import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { VideoView } from 'expo-video';
import { useCreatePost, useFeed } from '../src/hooks/usePosts';
import { PostDetailScreen } from '../src/screens/Feed/PostDetailScreen';
import { VideoPlayerScreen } from '../src/screens/Feed/VideoPlayerScreen';
import { commentsService, postsService } from '../src/services/posts.service';
import { queryClient } from '../src/services/queryCache';
import { browse } from '../src/store/placeStore';
import { createPage, mockFirstResponse, renderScreen } from './support/render-screen';
import { fillField, pressControl } from './support/render-stack';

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

function renderPost() {
  mockFirstResponse(postsService, 'read', POST);
  mockFirstResponse(commentsService, 'list', createPage());
  renderScreen(PostDetailScreen, { id: POST.id });
}

test('a new post is in the feed before the feed is refetched', async () => {
  mockFirstResponse(postsService, 'list', createPage());
  mockFirstResponse(postsService, 'create', POST);
  const { result } = renderHook(() => ({ feed: useFeed(), createPost: useCreatePost() }), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.feed.query.data).toBeDefined());

  await act(() => result.current.createPost.submit({ text: POST.text }));

  await waitFor(() => expect(result.current.feed.items).toEqual([POST]));
});

test('a new comment is listed and counted before the post is refetched', async () => {
  mockFirstResponse(commentsService, 'create', COMMENT);
  renderPost();

  await sendComment(COMMENT.text);

  expect(await screen.findByLabelText('Options for the comment by Ann Archer')).toBeOnTheScreen();
  expect(await screen.findByLabelText('1 comment')).toBeOnTheScreen();
});

test('clearing a rejected comment clears its error', async () => {
  renderPost();
  await sendComment('x'.repeat(501));
  await screen.findByText('Use at most 500 characters');

  await fillField('Add a comment', '');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('the video player shows a spinner while it buffers', async () => {
  renderScreen(VideoPlayerScreen, { url: 'https://cuetown.test/clip.mp4' });
  await screen.findByText('Video');
  const { player } = screen.UNSAFE_getByType(VideoView).props;

  act(() => player.emit('statusChange', { status: 'loading' }));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
