import { once } from 'node:events';
import { GAME_TYPES, TABLE_KINDS, VENUE_TYPES, WEEKDAYS } from '@cuetown/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { readVenueForm, toVenueForm } from '../dist/moderation/console/venue-form.js';
import { talk } from './support/chat.js';
import { getControlPath, openConsole, PASSWORD, playerWithPassword, report } from './support/console.js';
import { away, newTown, serverForFile } from './support/index.js';
import { addTeam } from './support/teams.js';

const server = serverForFile();
let moderator;
beforeAll(async () => void (moderator = await openConsole(server)));

const act = async (action: string, { id }) => (await moderator.submit(`/accounts/${id}/${action}`)).status;
const statusOf = async ({ id }) =>
  (await server.sql('SELECT status FROM reports WHERE id = $1', [id]))[0].status;
const logged = async ({ id }) =>
  (
    await server.sql('SELECT action FROM moderation_log WHERE $1 IN (account_id, venue_id) ORDER BY id', [id])
  ).map(({ action }) => action);
const offerToKeep = async ({ email }) =>
  (await server.anonymous.call('POST', '/auth/password', { email, password: PASSWORD, mode: 'signIn' })).body;

describe('the queue', () => {
  test('pages through the open reports, oldest first', async () => {
    const [author, ...readers] = await server.players(4);
    for (const [index, reader] of readers.entries())
      await report(reader, 'user', author, { note: `Note ${index}` });
    const first = await moderator.open('?limit=2');
    const second = await moderator.open(/href="(\?cursor=.+?)"/.exec(first.html)[1]);
    expect([first, second].map(({ text }) => text.match(/Note \d/g))).toEqual([
      ['Note 0', 'Note 1'],
      ['Note 2'],
    ]);
    expect(first.text).toMatch(/3 open, oldest first .*2 more open on this profile/);
  });

  test("players' text stays text on every page", async () => {
    const markup = `"><i id='x'>`;
    const [author, reader] = await server.players(2, { displayName: markup });
    const venue = await author.post('/venues', {
      name: markup,
      address: markup,
      type: 'bar',
      point: newTown(),
    });
    const post = await reader.post('/posts', { text: markup });
    await report(reader, 'comment', await author.post(`/posts/${post.id}/comments`, { text: markup }));
    const { id } = await report(reader, 'venue', venue, { note: markup });
    await act('suspend', author);

    const account = `/accounts/${author.id}`;
    for (const path of [
      '',
      '/log',
      '/accounts',
      account,
      `${account}/delete`,
      `/reports/${id}`,
      `/venues/${venue.id}?reportId=${id}`,
      `/venues/${venue.id}/remove`,
    ]) {
      const { html } = await moderator.open(path);
      expect(html, path).toContain('&quot;&gt;&lt;i id=');
      expect(html, path).not.toContain('<i id');
    }
  });

  test('of simultaneous decisions on a report, one stands', async () => {
    const [author, reader] = await server.players(2);
    const filed = await report(reader, 'user', author);
    const replies = await Promise.all(
      ['dismiss', 'suspend', 'remove'].map((decision) => moderator.decide(filed, decision)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([303, 409, 409]);
    expect(await logged(author)).toHaveLength(1);
    expect(replies.find(({ status }) => status === 409).html).toMatch(/Sign out[^]*has already been closed/);
  });

  test('clearing a profile leaves the other reports on its player open', async () => {
    const [author, ...readers] = await server.players(3);
    const { url } = await author.upload();
    await author.patch('/users/me', { displayName: 'Rude Name', photoUrl: url });
    const filed = await Promise.all(readers.map((reader) => report(reader, 'user', author)));
    await moderator.decide(filed[0], 'remove');
    expect(await author.get('/users/me')).toMatchObject({
      displayName: 'Player',
      photoUrl: null,
      status: 'active',
    });
    expect(await author.status('GET', url)).toBe(404);
    expect(await Promise.all(filed.map(statusOf))).toEqual(['actioned', 'open']);
  });
});

describe('accounts', () => {
  test('suspension and reinstatement take effect at once, reach an open socket and are logged once', async () => {
    const [author, reader] = [await server.player({ displayName: 'Rex Loud' }), await server.player()];
    const filed = await report(reader, 'post', await author.post('/posts', { text: 'Abuse' }));
    const socket = await author.connect();
    const told = async (action) => (await Promise.all([once(socket, 'account:update'), action]))[0];

    expect(await told(moderator.decide(filed, 'removeAndSuspend'))).toEqual([{ readOnly: true }]);
    expect(await author.status('POST', '/posts', { text: 'More' })).toBe(403);
    expect((await moderator.open('/accounts')).text).toContain('Rex Loud');

    await act('suspend', author);
    expect(await told(act('reinstate', author))).toEqual([{ readOnly: false }]);
    expect(await author.status('POST', '/posts', { text: 'Sorry' })).toBe(201);
    expect((await moderator.open('/accounts')).text).not.toContain('Rex Loud');
    expect(await logged(author)).toEqual(['suspend', 'remove', 'reinstate']);
    socket.close();
  });

  test('leaving and then keeping an account escapes neither a removal nor a suspension', async () => {
    const leaver = await playerWithPassword(server, { displayName: 'Lee Ving' });
    const post = await leaver.post('/posts', { text: 'Abuse' });
    const filed = await report(await server.player(), 'post', post);
    await leaver.delete('/users/me');
    expect((await moderator.open(`/reports/${filed.id}`)).text).toMatch(
      /author is leaving.*Remove the post and suspend/,
    );
    await moderator.decide(filed, 'removeAndSuspend');
    expect((await moderator.open('/accounts')).text).toMatch(/Lee Ving .*Leaving/);
    expect(await server.anonymous.post('/auth/keep-account', await offerToKeep(leaver))).toMatchObject({
      readOnly: true,
    });
    expect(await moderator.app.status('GET', `/posts/${post.id}`)).toBe(404);
  });

  test('a deleted account is signed out, hidden and past keeping, and the reports on it close', async () => {
    const [author, reader] = [await playerWithPassword(server), await server.player()];
    const filed = await report(reader, 'user', author);
    expect(await act('delete', author)).toBe(303);

    expect(await author.status('GET', '/users/me')).toBe(401);
    expect(await reader.status('GET', `/users/${author.id}`)).toBe(404);
    expect(await act('reinstate', author)).toBe(409);
    expect(await offerToKeep(author)).toMatchObject({ code: 'account_deleting', keepToken: null });
    expect([await statusOf(filed), await logged(author)]).toEqual(['actioned', ['delete']]);
  });

  test("a reported message can be removed after its author's account is deleted", async () => {
    const [author, recipient] = await server.players(2);
    const chat = await talk(author, recipient);
    const messageReport = await report(recipient, 'message', (await chat.say('Rude')).message);
    await act('delete', author);

    await moderator.decide(messageReport, 'remove');

    expect(await recipient.all(`/conversations/${chat.id}/messages`)).toMatchObject([
      { text: '', deleted: true },
    ]);
  });

  test("a report on a team stays open after its captain's account is deleted", async () => {
    const [captain, member, reporter] = await server.players(3);
    const teamReport = await report(reporter, 'team', await addTeam(captain, [member]));

    await act('delete', captain);

    expect((await moderator.open(`/reports/${teamReport.id}`)).text).toContain('Remove the team');
  });

  test('a deletion that starts from a report is listed on that report', async () => {
    const author = await server.player({ displayName: 'Rex Loud' });
    const { id: reportId } = await report(await server.player(), 'user', author);
    const reportPage = await moderator.open(`/reports/${reportId}`);
    const confirmationPage = await moderator.open(getControlPath(reportPage, 'Delete the account'));

    await moderator.submit(getControlPath(confirmationPage, 'Delete for good'));

    expect((await moderator.open(`/reports/${reportId}`)).text).toMatch(/What was done\s*Deleted Rex Loud/);
  });

  test('cancelling a deletion returns to the report that it started from', async () => {
    const author = await server.player();
    const { id: reportId } = await report(await server.player(), 'user', author);
    const confirmationPage = await moderator.open(`/accounts/${author.id}/delete?reportId=${reportId}`);
    expect(getControlPath(confirmationPage, 'Cancel')).toBe(`/reports/${reportId}`);
  });

  test('a deletion is not listed on a report about another account', async () => {
    const [author, otherUser, reporter] = await server.players(3);
    const { id: reportId } = await report(reporter, 'user', otherUser);
    await moderator.submit(`/accounts/${author.id}/delete?reportId=${reportId}`);
    expect(
      await server.sql('SELECT report_id FROM moderation_log WHERE account_id = $1', [author.id]),
    ).toEqual([{ report_id: null }]);
  });

  test('a moderator cannot suspend or delete their own account, and a refused decision changes nothing', async () => {
    const post = await moderator.app.post('/posts', { text: 'Mine' });
    const filed = await report(await server.player(), 'post', post);
    expect(await act('delete', moderator.app)).toBe(403);
    expect((await moderator.decide(filed, 'removeAndSuspend')).status).toBe(403);
    expect(await moderator.app.status('GET', `/posts/${post.id}`)).toBe(200);
    expect([await statusOf(filed), await logged(moderator.app)]).toEqual(['open', []]);
  });
});

describe('venues', () => {
  async function reportedVenue() {
    const [author, reader] = await server.players(2);
    const venue = await author.post('/venues', {
      name: 'Corner Pocket',
      type: 'hall',
      point: newTown(),
      gameTypes: ['snooker', 'eightBall'],
      tables: { snooker: 2 },
    });
    const filed = await report(reader, 'venue', venue, { reason: 'wrongDetails' });
    const save = (changes) =>
      moderator.submit(`/venues/${venue.id}?reportId=${filed.id}`, {
        ...JSON.parse(JSON.stringify(toVenueForm(venue))),
        ...changes,
      });
    return { reader, venue, filed, save };
  }

  const eventAt = (organiser, venue) =>
    organiser.post('/events', {
      title: 'Friday open',
      gameType: 'snooker',
      venueId: venue.id,
      startsAt: new Date(Date.now() + 86_400_000),
      endsAt: new Date(Date.now() + 90_000_000),
    });

  test("a venue is corrected and moved with other people's events, which closes the report", async () => {
    const { reader, venue, filed, save } = await reportedVenue();
    const event = await eventAt(reader, venue);
    await save({
      name: 'Side Pocket',
      point: ' (51.48,  0) ',
      'tables.pool9': '6',
      'opens.fri': '9:00',
      'closes.fri': '02:00',
    });

    const point = { lat: 51.48, lon: 0 };
    const hours = { fri: { opens: '09:00', closes: '02:00' } };
    expect(await reader.get(`/venues/${venue.id}`)).toMatchObject({
      name: 'Side Pocket',
      point,
      tablesCount: 8,
      hours,
    });
    expect(await reader.all('/events', point)).toMatchObject([{ id: event.id }]);
    expect([await statusOf(filed), await logged(venue)]).toEqual(['actioned', ['correct', 'move']]);
  });

  test('a wrong, duplicate or unchanged form comes back as typed, and saves nothing', async () => {
    const { reader, venue, filed, save } = await reportedVenue();
    await reader.post('/venues', { name: 'The Rail', type: 'bar', point: away(venue.point, 20) });

    const wrong = await save({ name: 'Kept Name', point: '51,48 0,1', 'opens.mon': '17:00' });
    expect(wrong).toMatchObject({
      status: 400,
      text: expect.stringMatching(/Position Give a point .*Hours Give each open day/),
    });
    expect(wrong.html).toContain('value="Kept Name"');
    expect(await save({ name: 'the rail' })).toMatchObject({
      status: 409,
      text: expect.stringContaining('The Rail is already on the map'),
    });
    expect((await save({})).status).toBe(400);
    expect((await reader.get(`/venues/${venue.id}`)).name).toBe('Corner Pocket');
    expect([await statusOf(filed), await logged(venue)]).toEqual(['open', []]);
  });

  test('a venue in use is removed, and the players of its events are told', async () => {
    const { reader, venue, filed } = await reportedVenue();
    await reader.post(`/events/${(await eventAt(await server.player(), venue)).id}/join`);
    await moderator.submit(`/venues/${venue.id}/remove`);

    expect(await reader.status('GET', `/venues/${venue.id}`)).toBe(404);
    expect(await reader.all('/notices')).toMatchObject([{ kind: 'eventCancelled' }]);
    expect(await statusOf(filed)).toBe('actioned');
    expect((await moderator.open('/log')).text).toContain('Removed a venue Mo Derator');
  });

  async function openRemovalPage() {
    const { venue, filed } = await reportedVenue();
    const formPage = await moderator.open(`/venues/${venue.id}?reportId=${filed.id}`);
    return { reportId: filed.id, page: await moderator.open(getControlPath(formPage, 'Remove the venue')) };
  }

  test('a removal that starts from a report is listed on that report', async () => {
    const { reportId, page } = await openRemovalPage();
    await moderator.submit(getControlPath(page, 'Remove for good'));
    expect((await moderator.open(`/reports/${reportId}`)).text).toMatch(/What was done\s*Removed a venue/);
  });

  test('cancelling a removal returns to the form with its report', async () => {
    const { page } = await openRemovalPage();
    const formPage = await moderator.open(getControlPath(page, 'Cancel'));
    expect(formPage.text).toContain('Save and close the report');
  });

  test('an untouched form gives back the details that it was filled with', () => {
    const time = fc.constantFrom('00:00', '02:00', '17:30');
    const degrees = (limit: number) =>
      fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0);
    const venues = fc.record({
      name: fc.constant('Corner Pocket'),
      type: fc.constantFrom(...VENUE_TYPES),
      point: fc.record({ lat: degrees(90), lon: degrees(180) }),
      gameTypes: fc.subarray([...GAME_TYPES]),
      tables: fc.dictionary(fc.constantFrom(...TABLE_KINDS), fc.integer({ min: 1, max: 9 })),
      tablesCount: fc.constantFrom(null, 60),
      hours: fc.dictionary(fc.constantFrom(...WEEKDAYS), fc.record({ opens: time, closes: time })),
    });
    const survives = async (venue) =>
      void expect({ ...(await readVenueForm(toVenueForm(venue))) }).toEqual(venue);
    return fc.assert(fc.asyncProperty(venues, survives), { seed: 8 });
  });
});
