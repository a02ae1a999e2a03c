import { rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { PassThrough } from 'node:stream';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { fillerVideo } from '../../dev/filler-video.js';
import { MediaFiles } from '../dist/media/media-files.service.js';
import { Archives } from '../dist/own-data/archive.service.js';
import { hostedEvent } from './support/events.js';
import { serverForFile } from './support/index.js';
import { createFullAccount } from './support/own-data.js';
import { addTeam } from './support/teams.js';

const server = serverForFile();

async function downloadArchive(user) {
  const files = unzipSync(await user.get('/users/me/archive'));
  const paths = Object.keys(files);
  const jsonEntries = paths
    .filter((path) => path.endsWith('.json'))
    .map((path) => [path, JSON.parse(strFromU8(files[path]))]);
  return {
    files,
    json: Object.fromEntries(jsonEntries),
    mediaPaths: paths.filter((path) => path.startsWith('media/')),
  };
}

describe('the archive of an account with every kind of content', () => {
  let owner, friend, bystander, ownerContent, friendContent, markers, archive;

  beforeAll(async () => {
    ({ owner, friend, bystander, ownerContent, friendContent, markers } = await createFullAccount(server));
    archive = await downloadArchive(owner);
  });

  test('contains the account and the profile', async () => {
    const { homePoint, photoUrl } = await owner.get('/users/me');
    expect(archive.json['account.json'].email).toBe(owner.email);
    expect(archive.json['profile.json']).toMatchObject({
      homePoint,
      photo: `media/${basename(photoUrl).replace('.small', '')}`,
      upForGameNote: `Game ${markers.owner}`,
    });
  });

  test('contains a file for each kind of content', () => {
    const expectedTexts = {
      'posts.json': ownerContent.post.text,
      'comments.json': ownerContent.comment.text,
      'likes.json': friendContent.post.id,
      'listings.json': ownerContent.listing.title,
      'messages.json': ownerContent.message.text,
      'events.json': ownerContent.event.title,
      'joined-events.json': friendContent.event.title,
      'venues.json': ownerContent.venue.name,
      'where-i-play.json': friendContent.venue.name,
      'teams.json': ownerContent.team.name,
      'businesses.json': ownerContent.business.name,
      'practice-sessions.json': ownerContent.practice.drillNote,
      'reports.json': `Report ${markers.owner}`,
      'connections.json': 'Dana Okafor',
      'blocked-players.json': 'Sam Player',
    };
    for (const [path, text] of Object.entries(expectedTexts))
      expect(JSON.stringify(archive.json[path]), path).toContain(text);
  });

  test('contains waiting-list entries', async () => {
    expect((await downloadArchive(bystander)).json['joined-events.json']).toContainEqual(
      expect.objectContaining({ title: ownerContent.event.title, attendance: 'waiting' }),
    );
  });

  test('lists every JSON file in README.txt', () => {
    for (const path of Object.keys(archive.json))
      expect(strFromU8(archive.files['README.txt'])).toContain(path);
  });

  test('contains exactly the media files that its JSON references', () => {
    expect(archive.mediaPaths).toHaveLength(6);
    expect(new Set(JSON.stringify(archive.json).match(/media\/[^"]+/g))).toEqual(new Set(archive.mediaPaths));
  });

  test('contains each media file byte for byte', async () => {
    for (const path of archive.mediaPaths)
      expect(Buffer.from(archive.files[path]).equals(await owner.get(`/${path}`)), path).toBe(true);
  });

  test('contains no private data of other users', async () => {
    const privateValues = [
      friend.email,
      String((await friend.get('/users/me')).homePoint.lat),
      friendContent.message.text,
      friendContent.comment.text,
      friendContent.practice.drillNote,
      `Report ${markers.friend}`,
    ];
    for (const value of privateValues) expect(JSON.stringify(archive.json)).not.toContain(value);
  });

  test('contains no refresh token hash', async () => {
    const [session] = await server.sql('SELECT refresh_hash FROM sessions WHERE account_id = $1', [owner.id]);
    expect(JSON.stringify(archive.json)).not.toContain(session.refresh_hash);
  });
});

test('a deleted post and its photo are left out', async () => {
  const user = await server.player();
  const post = await user.post('/posts', { text: 'secret123', mediaUrls: [(await user.upload()).url] });
  await user.delete(`/posts/${post.id}`);
  const { json, mediaPaths } = await downloadArchive(user);
  expect(JSON.stringify(json)).not.toContain('secret123');
  expect(mediaPaths).toEqual([]);
});

test('a suspended user can download', async () => {
  const user = await server.player();
  await server.setStatus(user, 'suspended');
  expect((await downloadArchive(user)).json['account.json'].email).toBe(user.email);
});

test('a user without a profile can download', async () => {
  const user = await server.account();
  expect((await downloadArchive(user)).json['account.json'].email).toBe(user.email);
});

test('an unauthenticated request gets 401', async () => {
  expect(await server.anonymous.status('GET', '/users/me/archive')).toBe(401);
});

test('the response is an uncacheable attachment', async () => {
  const { headers } = await (await server.player()).call('GET', '/users/me/archive');
  expect(headers['content-disposition']).toMatch(/^attachment; filename=cuetown-data-[\d-]+\.zip$/);
  expect(headers['cache-control']).toBe('no-store');
});

test('a media file that is missing from the disk is skipped', async () => {
  const user = await server.player();
  const [missingName, presentName] = [await user.upload(), await user.upload()].map(({ url }) =>
    basename(url),
  );
  await rm(server.app.get(MediaFiles).pathOf(missingName));
  expect((await downloadArchive(user)).mediaPaths).toEqual([`media/${presentName}`]);
});

test('streaming stops when the client disconnects in the middle of a file', async () => {
  const user = await server.player();
  const video = await fillerVideo(2, 1_000_000);
  for (const name of ['one.mov', 'two.mov']) await user.upload(video, name);
  const archives = server.app.get(Archives);
  let receivedBytes = 0;
  const client = new PassThrough().on('data', ({ length }) => {
    receivedBytes += length;
    if (receivedBytes > 500_000) client.destroy();
  });
  await archives.write(await archives.gather(user.id), client);
  expect(receivedBytes).toBeLessThan(video.length);
});

describe('the visibility rule applies to the archive', () => {
  const getArchiveText = async (user) => JSON.stringify((await downloadArchive(user)).json);

  test('a removed and blocked participant cannot read the event', async () => {
    const { host, players, event, path } = await hostedEvent(server, 1);
    const [participant] = players;
    await participant.post(`${path}/join`);
    await host.delete(`${path}/participants/${participant.id}`);
    await host.post('/blocks', { userId: participant.id });
    expect(await getArchiveText(participant)).not.toContain(event.title);
  });

  test('a removed and blocked member cannot read the team', async () => {
    const [captain, member] = await server.players(2);
    const team = await addTeam(captain, [member]);
    await captain.delete(`${team.path}/members/${member.id}`);
    await captain.post('/blocks', { userId: member.id });
    expect(await getArchiveText(member)).not.toContain(team.name);
  });

  test('a blocked account that is being deleted is not named', async () => {
    const [blocker, blocked] = await server.players(2);
    await blocker.post('/blocks', { userId: blocked.id });
    await blocked.delete('/users/me');
    expect((await downloadArchive(blocker)).json['blocked-players.json']).toEqual([]);
  });
});
