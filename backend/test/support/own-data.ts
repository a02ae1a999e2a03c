import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { fillerVideo } from '../../../dev/filler-video.js';
import type { Client } from './client.js';
import { away, newTown } from './places.js';
import type { TestServer } from './test-server.js';

const addHoursToNow = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
const createMarker = () => `zq${randomUUID().slice(0, 8)}`;

/** Moves the account's deletion request `hours` into the past. The default makes it due for the purge. */
export const backdateDeletion = (server: TestServer, { id }: Client, hours = 14 * 24 + 1) =>
  server.sql('UPDATE accounts SET deletion_requested_at = $2 WHERE id = $1', [id, addHoursToNow(-hours)]);

/** Polls until the mail queue is empty. Queued e-mails contain addresses and event titles. */
export async function waitForMailQueue(server: TestServer): Promise<void> {
  while ((await server.sql('SELECT FROM graphile_worker.jobs')).length > 0) await setTimeout(20);
}

/** Returns the names of the tables, in any schema, that contain `text` in any column. */
export async function findTablesContaining(server: TestServer, text: string): Promise<string[]> {
  const tables = await server.sql(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const searches = tables.map(
    ({ name }) => `SELECT '${name}' AS name FROM ${name} stored WHERE stored::text ILIKE $1`,
  );
  const matches = await server.sql(`${searches.join(' UNION ')} ORDER BY 1`, [`%${text}%`]);
  return matches.map(({ name }) => name);
}

async function sendMessage(sender: Client, conversationId: string, text: string) {
  const photoUrls = [(await sender.upload()).url];
  const socket = await sender.connect();
  const ack = await socket.emitWithAck('message:send', {
    conversationId,
    clientId: randomUUID(),
    text,
    photoUrls,
  });
  socket.close();
  if (!ack.ok) throw new Error(`message:send failed: ${ack.error.message}`);
  return ack.message;
}

/** Creates every kind of content that needs no second user. */
async function createContent(player: Client, point, marker: string, retainedMarker: string) {
  const uploadPhoto = async () => (await player.upload()).url;
  await player.patch('/users/me', {
    photoUrl: await uploadPhoto(),
    bio: `Bio ${marker}`,
    rating: marker,
    homeLabel: marker,
  });
  await player.put('/users/me/up-for-game', { until: addHoursToNow(2), note: `Game ${marker}` });
  const venue = await player.post('/venues', { name: `Hall ${retainedMarker}`, type: 'hall', point });
  const venueId = venue.id;
  const createEvent = (title: string, fields = {}) =>
    player.post('/events', {
      title,
      gameType: 'nineBall',
      venueId,
      startsAt: addHoursToNow(48),
      endsAt: addHoursToNow(51),
      ...fields,
    });
  const business = await player.post('/businesses', {
    name: `Shop ${marker}`,
    category: 'shop',
    contactNote: marker,
    venueId,
  });
  const video = await player.upload(await fillerVideo(2), 'break.mov');
  return {
    venue,
    business,
    update: await player.post('/posts', {
      text: `Update ${marker}`,
      businessId: business.id,
      mediaUrls: [video.url],
    }),
    post: await player.post('/posts', { text: `Post ${marker}`, mediaUrls: [await uploadPhoto()] }),
    event: await createEvent(`Open ${marker}`, { capacity: 1, description: marker }),
    pastEvent: await createEvent(`Final ${retainedMarker}`, { businessId: business.id }),
    team: await player.post('/teams', { name: `Team ${retainedMarker}`, homeVenueId: venueId }),
    emptyTeam: await player.post('/teams', { name: `Team ${marker}`, description: marker }),
    listing: await player.post('/listings', {
      title: `Cue ${marker}`,
      category: 'cue',
      condition: 'used',
      priceMinor: 12_000,
      currency: 'USD',
      photos: [await uploadPhoto()],
    }),
    practice: await player.post('/practice-sessions', {
      date: '2024-03-05',
      gameType: 'snooker',
      minutes: 30,
      drillNote: `Drill ${marker}`,
    }),
    unattached: await player.upload(),
  };
}

/** Makes `player` like, join and comment on `hostContent`. Returns the comment. */
async function interactWithContent(player: Client, host: Client, hostContent, marker: string) {
  const { post, venue, event, pastEvent, team, emptyTeam } = hostContent;
  await player.put(`/posts/${post.id}/like`);
  await player.put(`/venues/${venue.id}/regulars/me`);
  for (const { id } of [event, pastEvent]) await player.post(`/events/${id}/wait`);
  await player.post(`/teams/${team.id}/requests`);
  await host.post(`/teams/${team.id}/requests/${player.id}/approve`);
  await host.post(`/teams/${emptyTeam.id}/invitations`, { userId: player.id });
  return player.post(`/posts/${post.id}/comments`, { text: `Comment ${marker}` });
}

async function reportAllKinds(reporter: Client, user: Client, content, note: string) {
  const { post, comment, listing, event, message, venue, emptyTeam, business } = content;
  const targets = { user, post, comment, listing, event, message, venue, team: emptyTeam, business };
  for (const [targetKind, { id }] of Object.entries(targets))
    await reporter.post('/reports', { targetKind, targetId: id, reason: 'other', note });
}

/**
 * Creates an `owner` and a `friend` with every kind of content (`ownerContent`, `friendContent`), each interacting
 * with the other's, and a `bystander` who interacts with both and ends up on both events' waiting lists.
 *
 * Each text contains one of `markers`: `owner` if the purge must erase it, `retained` or `message` if it outlives the
 * owner's account, and `friend` if it belongs to the friend.
 */
export async function createFullAccount(server: TestServer) {
  const markers = {
    owner: createMarker(),
    retained: createMarker(),
    message: createMarker(),
    friend: createMarker(),
  };
  const town = newTown();
  const owner = await server.player({ displayName: `Ann ${markers.owner}`, homePoint: away(town, 300, 40) });
  const friend = await server.player({ displayName: 'Dana Okafor', homePoint: away(town, 700, 130) });
  const [bystander, blocker, blocked] = await server.players(3, { homePoint: town });

  const [ownerContent, friendContent] = await Promise.all([
    createContent(owner, town, markers.owner, markers.retained),
    createContent(friend, away(town, 2000), markers.friend, createMarker()),
  ]);
  ownerContent.comment = await interactWithContent(owner, friend, friendContent, markers.owner);
  friendContent.comment = await interactWithContent(friend, owner, ownerContent, markers.friend);
  await interactWithContent(bystander, friend, friendContent, createMarker());
  await interactWithContent(bystander, owner, ownerContent, createMarker());
  await friend.put(`/teams/${friendContent.team.id}/events/${ownerContent.event.id}`);
  await server.sql(
    `UPDATE events SET starts_at = starts_at - interval '7 days', ends_at = ends_at - interval '7 days',
      first_day = first_day - 7, last_day = last_day - 7 WHERE id = ANY($1)`,
    [[ownerContent.pastEvent.id, friendContent.pastEvent.id]],
  );

  await owner.post('/connections', { userId: friend.id });
  await friend.post(`/connections/${owner.id}/accept`);
  const conversation = await friend.post('/conversations', {
    userId: owner.id,
    listingId: ownerContent.listing.id,
  });
  ownerContent.message = await sendMessage(owner, conversation.id, `Message ${markers.message}`);
  friendContent.message = await sendMessage(friend, conversation.id, `Message ${markers.friend}`);

  const blockedConversation = await blocker.post('/conversations', { userId: owner.id });
  await sendMessage(blocker, blockedConversation.id, 'Goodbye');
  await blocker.post('/blocks', { userId: owner.id });
  await owner.post('/blocks', { userId: blocked.id });
  await reportAllKinds(friend, owner, ownerContent, `Report ${markers.friend}`);
  await reportAllKinds(owner, friend, friendContent, `Report ${markers.owner}`);
  await owner.post('/account/identity-code');
  return { owner, friend, bystander, ownerContent, friendContent, conversation, markers };
}
