import { act, fireEvent, screen } from '@testing-library/react-native';
import { VideoView } from 'expo-video';
import { PostDetailScreen } from '../src/screens/Feed/PostDetailScreen';
import { VideoPlayerScreen } from '../src/screens/Feed/VideoPlayerScreen';
import { commentsService, postsService } from '../src/services/posts.service';
import { browse } from '../src/store/placeStore';
import { createPage, mockFirstResponse, renderScreen } from './support/render-screen';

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

test('a new comment is listed and counted before the post is refetched', async () => {
  mockFirstResponse(postsService, 'read', POST);
  mockFirstResponse(commentsService, 'list', createPage());
  mockFirstResponse(commentsService, 'create', COMMENT);
  renderScreen(PostDetailScreen, { id: POST.id });
  const commentInput = await screen.findByLabelText('Add a comment');

  await act(async () => fireEvent.changeText(commentInput, COMMENT.text));
  await act(async () => fireEvent.press(screen.getByLabelText('Send comment')));

  expect(await screen.findByLabelText('Options for the comment by Ann Archer')).toBeOnTheScreen();
  expect(await screen.findByLabelText('1 comment')).toBeOnTheScreen();
});

test('the video player shows a spinner while it buffers', async () => {
  renderScreen(VideoPlayerScreen, { url: 'https://cuetown.test/clip.mp4' });
  await screen.findByText('Video');
  const { player } = screen.UNSAFE_getByType(VideoView).props;

  act(() => player.emit('statusChange', { status: 'loading' }));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
