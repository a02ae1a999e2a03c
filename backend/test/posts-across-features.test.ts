import { expect, test } from 'vitest';
import { fillerVideo } from '../../dev/filler-video.js';
import { PostsData } from '../dist/posts/posts.data.js';
import { openConsole, report } from './support/console.js';
import { away, idsOf, newTown, serverForFile } from './support/index.js';
import { addVenue } from './support/venues.js';

const server = serverForFile();

const openBusiness = (owner, venueId?: string) =>
  owner.post('/businesses', { name: 'Corner Pocket', category: 'hall', venueId });

test("a business's update reaches players near its venue, follows that venue, and never names the owner", async () => {
  const [home, town] = [newTown(), newTown()];
  const owner = await server.player({ displayName: 'Olga Owner', homePoint: home, discoverable: false });
  const local = await server.player({ homePoint: town });
  const venue = await addVenue(owner, away(town, 3000));
  const business = await openBusiness(owner, venue.id);
  const update = { text: 'New cloth', businessId: business.id };
  expect(await local.status('POST', '/posts', update)).toBe(403);
  await owner.post('/posts', update);
  await owner.patch('/users/me', { homePoint: away(home, 20_000) });

  const feed = await local.all('/posts');
  expect(feed).toMatchObject([{ ...update, business: { name: 'Corner Pocket' }, distanceKm: 3 }]);
  expect(JSON.stringify(feed)).not.toMatch(new RegExp(`${owner.id}|Olga`));
  expect(await local.all('/posts', { businessId: business.id })).toEqual(feed);
  expect([await local.all('/posts', { authorId: owner.id }), await local.all('/posts', home)]).toEqual([
    [],
    [],
  ]);

  await owner.patch(`/venues/${venue.id}`, { point: away(town, 7000) });
  expect(await local.all('/posts')).toMatchObject([{ distanceKm: 7 }]);
});

test("without a venue, updates sit at the owner's area; they go with the business, past any Undo", async () => {
  const [owner, local] = await server.players(2, { homePoint: newTown(), discoverable: false });
  const { id: businessId } = await openBusiness(owner);
  const photo = await owner.upload();
  const updates = [
    await owner.post('/posts', { businessId, text: 'Lessons' }),
    await owner.post('/posts', { businessId, mediaUrls: [photo.url] }),
  ];
  expect(await local.all('/posts')).toMatchObject([{ distanceKm: null }, { distanceKm: null }]);

  await owner.delete(`/posts/${updates[0].id}`);
  await owner.delete(`/businesses/${businessId}`);
  for (const { id } of updates) expect(await owner.status('POST', `/posts/${id}/restore`)).toBe(404);
  expect([await local.all('/posts'), await local.status('GET', photo.url)]).toEqual([[], 404]);
});

test('a post or comment can be reported after a block, and its removal by a moderator cannot be undone', async () => {
  const [author, reader] = await server.players(2, { homePoint: newTown() });
  const moderator = await openConsole(server);
  const post = await author.post('/posts', { text: 'A rude post' });
  const { id } = await reader.post('/posts', { text: 'My best break' });
  const comment = await author.post(`/posts/${id}/comments`, { text: 'A rude comment' });
  await reader.post('/blocks', { userId: author.id });
  const reports = [await report(reader, 'post', post), await report(reader, 'comment', comment)];
  const { text } = await moderator.open(`/reports/${reports[1].id}`);
  for (const evidence of ['A rude comment', 'My best break']) expect(text).toContain(evidence);

  await author.delete(`/comments/${comment.id}`);
  for (const filed of reports) await moderator.decide(filed, 'remove');
  for (const path of [`/posts/${post.id}`, `/comments/${comment.id}`])
    expect(await author.status('POST', `${path}/restore`)).toBe(404);
  expect(await author.get('/own-content')).toMatchObject({ post: 0, comment: 0 });
});

/** Two players who have each posted a photo, and liked and commented on the other's. */
async function pairOfFans() {
  const pair = await server.players(2, { homePoint: newTown() });
  const posts = [];
  for (const [index, name] of ['Ann', 'Bob'].entries()) {
    const [author, fan] = [pair[index], pair[1 - index]];
    const post = await author.post('/posts', {
      text: `By ${name}`,
      mediaUrls: [(await author.upload()).url],
    });
    await fan.put(`/posts/${post.id}/like`);
    await fan.post(`/posts/${post.id}/comments`, { text: `To ${name}` });
    posts.push(post);
  }
  return [...pair, ...posts];
}

test.each(['post', 'like'])('GET /own-content/%s sets hasVideo only for a video post', async (kind) => {
  const author = await server.player();
  const video = await author.upload(await fillerVideo(2));
  for (const body of [{ text: 'Text only' }, { text: 'Clip', mediaUrls: [video.url] }]) {
    const post = await author.post('/posts', body);
    await author.put(`/posts/${post.id}/like`);
  }
  expect(await author.all(`/own-content/${kind}`)).toMatchObject([
    { text: 'Clip', hasVideo: true },
    { text: 'Text only', hasVideo: false },
  ]);
});

test('My content lists and deletes posts, comments and likes, also behind a block, and only my own', async () => {
  const [ann, bob, byAnn, byBob] = await pairOfFans();
  const listed = (kind: string) => ann.all(`/own-content/${kind}`);
  const itemFor = ({ id, text, media }) => [{ opensId: id, text, thumbnailUrl: media[0].thumbnailUrl }];
  expect([await listed('post'), await listed('like')]).toMatchObject([itemFor(byAnn), itemFor(byBob)]);

  await bob.post('/blocks', { userId: ann.id });
  expect([await listed('comment'), await listed('like')]).toMatchObject([
    [{ text: 'To Bob' }],
    [{ text: '', thumbnailUrl: null }],
  ]);
  for (const kind of ['comment', 'like', 'post']) {
    const ids = idsOf(await listed(kind));
    await bob.call('POST', `/own-content/${kind}/delete`, { ids });
    expect(await ann.post(`/own-content/${kind}/delete`, { ids })).toMatchObject({ count: 1 });
  }
  await ann.post('/own-content/post/restore', { ids: [byAnn.id] });
  await bob.delete(`/blocks/${ann.id}`);
  expect(await bob.all('/posts')).toMatchObject([
    { text: 'By Bob', likeCount: 0, commentCount: 0 },
    { text: 'By Ann', likeCount: 1, commentCount: 1 },
  ]);
});

test("the export holds only my own words, and erasure leaves everyone else's posts with right counts", async () => {
  const [ann, bob, , byBob] = await pairOfFans();
  const data = server.app.get(PostsData);
  const exported = await data.export(ann.id);
  expect(exported).toMatchObject({
    posts: [{ text: 'By Ann', media: [expect.stringMatching(/^media\/.+\.jpg$/)] }],
    comments: [{ text: 'To Bob' }],
    likes: [{ postId: byBob.id }],
  });
  expect(JSON.stringify(exported)).not.toMatch(/By Bob|To Ann/);

  while (await data.erase(ann.id, 1));
  expect(await bob.all('/posts')).toMatchObject([{ id: byBob.id, likeCount: 0, commentCount: 0 }]);
  expect(await bob.get('/own-content')).toMatchObject({ post: 1, comment: 0, like: 0 });
});
