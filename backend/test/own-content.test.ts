import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { CHOSEN_ITEMS, CONTENT_KINDS, UNDOABLE_KINDS } from '@cuetown/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { MediaFiles } from '../dist/media/media-files.service.js';
import { idsOf, serverForFile } from './support/index.js';
import { createFullAccount, findTablesContaining, waitForMailQueue } from './support/own-data.js';

const server = serverForFile();

const FULL_ACCOUNT_COUNTS = {
  post: 2,
  comment: 1,
  like: 1,
  listing: 1,
  message: 1,
  event: 2,
  venue: 1,
  regular: 1,
  team: 2,
  business: 1,
  practice: 1,
};

const listItems = (user, kind: string) => user.all(`/own-content/${kind}`);
const deleteItems = (user, kind: string, body: object) => user.post(`/own-content/${kind}/delete`, body);
const restoreItems = (user, kind: string, ids: string[]) =>
  user.call('POST', `/own-content/${kind}/restore`, { ids });

/** Creates a user with `commentCount` comments, one hour apart from 2020-01-01T01:00Z. */
async function createCommenter(commentCount: number) {
  const user = await server.player();
  const post = await user.post('/posts', { text: 'Who is in?' });
  await server.sql(
    `INSERT INTO comments (post_id, author_id, text, created_at)
    SELECT $1, $2, hour, '2020-01-01Z'::timestamptz + make_interval(hours => hour) FROM generate_series(1, $3) hour`,
    [post.id, user.id, commentCount],
  );
  return { user, post };
}

describe('an account with every kind of content', () => {
  let owner, friend, ownerContent, friendContent;

  beforeAll(async () => {
    ({ owner, friend, ownerContent, friendContent } = await createFullAccount(server));
  });

  test('has a count for each kind', async () => {
    expect(await owner.get('/own-content')).toEqual(FULL_ACCOUNT_COUNTS);
  });

  test('lists a post with its thumbnail', async () => {
    const { text, media } = ownerContent.post;
    expect((await listItems(owner, 'post'))[0]).toMatchObject({ text, thumbnailUrl: media[0].thumbnailUrl });
  });

  test('lists a comment with the id of its post', async () => {
    expect(await listItems(owner, 'comment')).toMatchObject([
      { text: ownerContent.comment.text, opensId: friendContent.post.id },
    ]);
  });

  test.each(CONTENT_KINDS)('another user cannot delete its %s items', async (kind) => {
    const items = await listItems(owner, kind);
    expect(await deleteItems(friend, kind, { ids: idsOf(items) })).toEqual({ count: 0, undoIds: [] });
    expect(await listItems(owner, kind)).toHaveLength(FULL_ACCOUNT_COUNTS[kind]);
  });

  test.each(UNDOABLE_KINDS)('only the owner can undo the deletion of %s items', async (kind) => {
    const items = await listItems(owner, kind);
    const { undoIds } = await deleteItems(owner, kind, { ids: idsOf(items) });
    expect((await restoreItems(friend, kind, undoIds)).status).toBe(404);
    expect((await restoreItems(owner, kind, undoIds)).status).toBe(204);
    expect(await listItems(owner, kind)).toEqual(items);
  });
});

describe('after deleting every item of every kind', () => {
  let owner, friend, ownerContent, friendContent;
  const replies = {};

  beforeAll(async () => {
    ({ owner, friend, ownerContent, friendContent } = await createFullAccount(server));
    for (const kind of CONTENT_KINDS)
      replies[kind] = await deleteItems(owner, kind, { ids: idsOf(await listItems(owner, kind)) });
  });

  test.each(CONTENT_KINDS)('no %s item remains', async (kind) => {
    expect(replies[kind].count).toBe(FULL_ACCOUNT_COUNTS[kind]);
    expect(await listItems(owner, kind)).toEqual([]);
  });

  test('only posts, comments and listings offer Undo', async () => {
    expect(CONTENT_KINDS.filter((kind) => replies[kind].undoIds.length > 0)).toEqual([
      'post',
      'comment',
      'listing',
    ]);
    expect((await restoreItems(owner, 'message', [ownerContent.message.id])).body.code).toBe('no_undo');
  });

  test('their media returns 404', async () => {
    const { post, listing, message } = ownerContent;
    for (const { url } of [...post.media, ...listing.photos, ...message.photos])
      expect(await friend.status('GET', url)).toBe(404);
  });

  test('like and comment counts are corrected', async () => {
    expect(await friend.get(`/posts/${friendContent.post.id}`)).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    });
  });

  test('participants of the upcoming event are e-mailed', async () => {
    expect((await server.mailbox.take(friend.email, /Cancelled/)).text).toContain(ownerContent.event.title);
  });

  test('the other user loses only their comment and like on the deleted post', async () => {
    expect(await friend.get('/own-content')).toEqual({ ...FULL_ACCOUNT_COUNTS, comment: 0, like: 0 });
  });

  describe('and the sweep 59 minutes later', () => {
    beforeAll(async () => {
      const timestampColumns = await server.sql(
        `SELECT table_name AS "table", column_name AS "column" FROM information_schema.columns
        WHERE table_schema = 'public' AND column_name IN ('deleted_at', 'hidden_at')`,
      );
      for (const { table, column } of timestampColumns)
        await server.sql(`UPDATE ${table} SET ${column} = ${column} - interval '59 minutes'`);
      await waitForMailQueue(server);
      await server.sweep();
    });

    /** Every item is reported, and an open report keeps a copy. */
    const findTablesOtherThanReports = async (text: string) =>
      (await findTablesContaining(server, text)).filter((table) => table !== 'reports');

    test('their text is erased', async () => {
      const { post, update, comment, message, pastEvent, emptyTeam, business, practice } = ownerContent;
      const texts = [
        post.text,
        update.text,
        comment.text,
        message.text,
        pastEvent.title,
        emptyTeam.name,
        business.name,
        practice.drillNote,
      ];
      for (const text of texts) expect(await findTablesOtherThanReports(text), text).toEqual([]);
    });

    test('a listing’s title remains only in conversations about it', async () => {
      expect(await findTablesOtherThanReports(ownerContent.listing.title)).toEqual(['conversations']);
    });

    test('an upcoming event’s title remains only in cancellation notices', async () => {
      expect(await findTablesOtherThanReports(ownerContent.event.title)).toEqual(['notices']);
    });

    test('their files are erased', async () => {
      const { post, update, listing, message } = ownerContent;
      const fileNames = [...post.media, ...update.media, ...listing.photos, ...message.photos].map(
        ({ url }) => basename(url),
      );
      const paths = fileNames.map((name) => server.app.get(MediaFiles).pathOf(name));
      expect(paths.filter((path) => existsSync(path))).toEqual([]);
    });
  });
});

describe('a blocked user', () => {
  let owner, markers;

  beforeAll(async () => {
    const fixture = await createFullAccount(server);
    ({ owner, markers } = fixture);
    await fixture.friend.post('/blocks', { userId: owner.id });
  });

  test('sees no text of the blocker in their items', async () => {
    for (const kind of CONTENT_KINDS)
      expect(JSON.stringify(await listItems(owner, kind)), kind).not.toContain(markers.friend);
  });

  test.each(CONTENT_KINDS)('can delete all their %s items', async (kind) => {
    const { before } = await owner.get(`/own-content/${kind}/count`);
    expect((await deleteItems(owner, kind, { before })).count).toBe(FULL_ACCOUNT_COUNTS[kind]);
  });
});

describe('deleting by `before`', () => {
  test('removes exactly the counted items, for any cutoff', async () => {
    const { user } = await createCommenter(30);
    const allItems = await listItems(user, 'comment');
    const property = fc.asyncProperty(fc.integer({ min: 0, max: 62 }), async (halfHours) => {
      const cutoff = new Date(Date.UTC(2020, 0, 1, 0, 30 * halfHours)).toISOString();
      const expectedItems = allItems.filter(({ createdAt }) => createdAt >= cutoff);
      const { count, before } = await user.get('/own-content/comment/count', { before: cutoff });
      const { undoIds } = await deleteItems(user, 'comment', { before });
      expect(count).toBe(allItems.length - expectedItems.length);
      expect(await listItems(user, 'comment')).toEqual(expectedItems);
      await restoreItems(user, 'comment', undoIds);
    });
    await fc.assert(property, { seed: 3, numRuns: 12, examples: [[0], [2], [62]] });
  });

  test('keeps an item created after the count', async () => {
    const { user, post } = await createCommenter(3);
    const { before } = await user.get('/own-content/comment/count');
    const laterComment = await user.post(`/posts/${post.id}/comments`, { text: 'One more' });
    await deleteItems(user, 'comment', { before });
    expect(idsOf(await listItems(user, 'comment'))).toEqual([laterComment.id]);
  });

  test('counts each item once across concurrent requests', async () => {
    const { user } = await createCommenter(1200);
    const replies = await Promise.all([1, 2].map(() => deleteItems(user, 'comment', { before: new Date() })));
    expect(replies[0].count + replies[1].count).toBe(1200);
  });
});

describe('Undo', () => {
  test('restores a deletion of the maximum size', async () => {
    const { user } = await createCommenter(CHOSEN_ITEMS.max);
    const { undoIds } = await deleteItems(user, 'comment', { before: new Date() });
    await restoreItems(user, 'comment', undoIds);
    expect(await user.get('/own-content')).toMatchObject({ comment: CHOSEN_ITEMS.max });
  });

  test('is not offered above the maximum size', async () => {
    const count = CHOSEN_ITEMS.max + 1;
    const { user } = await createCommenter(count);
    expect(await deleteItems(user, 'comment', { before: new Date() })).toEqual({ count, undoIds: [] });
  });

  test('is rejected after 30 seconds', async () => {
    const { user } = await createCommenter(2);
    const { undoIds } = await deleteItems(user, 'comment', { before: new Date() });
    await server.sql(
      `UPDATE comments SET deleted_at = deleted_at - interval '31 seconds' WHERE author_id = $1`,
      [user.id],
    );
    expect((await restoreItems(user, 'comment', undoIds)).body.code).toBe('undo_expired');
  });
});

test.each([
  undefined,
  {},
  { ids: null },
  { ids: 'all' },
  { before: '' },
  { before: '2020-01-01' },
  { ids: [], before: '2100-01-01T00:00:00Z' },
])('the ambiguous request body %j gets 400', async (body) => {
  const user = await server.player();
  expect(await user.status('POST', '/own-content/post/delete', body)).toBe(400);
});

test('an empty `ids` list deletes nothing', async () => {
  const { user } = await createCommenter(1);
  expect(await deleteItems(user, 'comment', { ids: [] })).toMatchObject({ count: 0 });
});

test('an unknown kind gets 404', async () => {
  expect(await (await server.player()).status('GET', '/own-content/accounts')).toBe(404);
});

test('a suspended user can list items but not delete them', async () => {
  const { user, post } = await createCommenter(1);
  await server.setStatus(user, 'suspended');
  expect(await user.status('POST', '/own-content/post/delete', { ids: [post.id] })).toBe(403);
  expect(idsOf(await listItems(user, 'post'))).toEqual([post.id]);
});
