import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { describe, expect, test, vi } from 'vitest';
import { ConsoleTab, openConsole, PASSWORD, playerWithPassword } from './support/console.js';
import { newAddress, serverForFile } from './support/index.js';

const server = serverForFile({ PUBLIC_URL: 'https://cuetown.test' });

const TO_SIGN_IN = { status: 303, location: '/moderation/sign-in' };
const id = randomUUID();
const PAGES_WITH_FORMS = [
  `/reports/${id}`,
  `/accounts/${id}/delete`,
  `/venues/${id}`,
  `/venues/${id}/remove`,
];
const PAGES = [
  '',
  '/log',
  '/accounts',
  `/accounts/${id}`,
  `/accounts/${id}/log`,
  `/reports/${id}/files/${id}.jpg`,
  ...PAGES_WITH_FORMS,
];
const FORMS = ['/sign-out', `/accounts/${id}/suspend`, `/accounts/${id}/reinstate`, ...PAGES_WITH_FORMS];

describe('signing in to the console', () => {
  test('sets a cookie that scripts, other sites and plain HTTP do not get', async () => {
    const { email } = await playerWithPassword(server, { isModerator: true });
    const { location, setCookies } = await new ConsoleTab(server.url).signIn(` ${email.toUpperCase()} `);
    expect(location).toBe('/moderation');
    expect(setCookies).toEqual([
      expect.stringMatching(/; Path=\/moderation; HttpOnly; Secure; SameSite=Lax$/),
    ]);
  });

  test('a player, a wrong password and an unknown address get the same refusal', async () => {
    const [player, moderator] = [
      await playerWithPassword(server),
      await playerWithPassword(server, { isModerator: true }),
    ];
    const tab = new ConsoleTab(server.url);
    const replies = [
      await tab.signIn(player.email),
      await tab.signIn(moderator.email, 'a wrong guess'),
      await tab.signIn(newAddress()),
    ];
    for (const { status, text, html } of replies) {
      expect([status, text]).toEqual([401, replies[0].text]);
      expect(html).not.toContain(PASSWORD);
    }
  });

  test("every page and form needs it, and neither the app's token nor the console's works for the other", async () => {
    const moderator = await openConsole(server);
    const tab = new ConsoleTab(server.url);
    tab.cookies['cuetown.moderator'] = moderator.app.accessToken;
    await tab.open('/sign-in');
    for (const path of PAGES) expect(await tab.open(path), path).toMatchObject(TO_SIGN_IN);
    for (const path of FORMS) expect(await tab.submit(path), path).toMatchObject(TO_SIGN_IN);

    moderator.app.accessToken = moderator.cookies['cuetown.moderator'];
    expect(await moderator.app.status('GET', '/users/me')).toBe(401);
  });

  const change = (columns: string) => (tab) =>
    server.sql(`UPDATE accounts SET ${columns} WHERE id = $1`, [tab.app.id]);
  test.for(
    Object.entries({
      'signing out': (tab) => tab.submit('/sign-out'),
      'a new password': ({ app }) =>
        app.post('/account/password', { currentPassword: PASSWORD, newPassword: 'another password' }),
      'leaving Cuetown': ({ app }) => app.delete('/users/me'),
      'a suspension': change(`status = 'suspended'`),
      'losing the role': change('is_moderator = false'),
      'an unproven address': change('email_proven_at = NULL'),
      'twelve hours': () => vi.setSystemTime(Date.now() + 12 * 3_600_000),
    }),
  )('ends with %s', async ([, end], { onTestFinished }) => {
    onTestFinished(() => void vi.useRealTimers());
    const tab = await openConsole(server);
    const cookies = { ...tab.cookies };
    expect((await tab.open()).status).toBe(200);
    await end(tab);
    expect(await Object.assign(tab, { cookies }).open()).toMatchObject(TO_SIGN_IN);
  });

  test('broken cookies and repeated fields are no server error', async () => {
    const tab = new ConsoleTab(server.url);
    tab.cookies = { 'cuetown.csrf': 'j:{}', 'cuetown.moderator': 'j:[1]' };
    expect((await tab.open('/sign-in')).status).toBe(200);
    expect(await tab.open()).toMatchObject(TO_SIGN_IN);
    expect((await tab.call('POST', '/sign-in')).status).toBe(403);
    expect(
      (await tab.call('POST', '/sign-in', new URLSearchParams(`csrf=${tab.csrf}&email=a&email=%00`))).status,
    ).toBe(400);
  });
});

test("a form without this sign-in's token changes nothing", async () => {
  const [tab, other, player] = [await openConsole(server), await openConsole(server), await server.player()];
  for (const path of ['/sign-in', ...FORMS])
    expect((await tab.submit(path, { csrf: '' })).status, path).toBe(403);

  tab.cookies['cuetown.csrf'] = other.csrf;
  const refused = await tab.submit(`/accounts/${player.id}/suspend`, { csrf: other.csrf });
  expect(refused).toMatchObject({ status: 403, text: expect.stringContaining('Nothing was changed') });
  expect((await player.get('/users/me')).status).toBe('active');
});

test('moderator:add makes a moderator, or says in one sentence why not', async () => {
  const add = (email: string) =>
    promisify(execFile)(process.execPath, ['backend/dist/moderation/add-moderator.js', email], {
      env: { DATABASE_URL: server.env.DATABASE_URL },
    }).catch((failure) => failure);
  const [player, unproven] = [await playerWithPassword(server), await server.player()];
  await server.sql('UPDATE accounts SET email_proven_at = NULL WHERE id = $1', [unproven.id]);

  expect(
    await Promise.all([player.email.toUpperCase(), 'nobody@example.com', unproven.email].map(add)),
  ).toMatchObject([
    { stdout: expect.stringContaining(`${player.email} is now a moderator`) },
    { code: 1, stderr: 'No account has the address nobody@example.com: sign up in the app first.\n' },
    { code: 1, stderr: expect.stringMatching(/^\S+ is not confirmed yet: .*\n$/) },
  ]);
  expect((await new ConsoleTab(server.url).signIn(player.email)).status).toBe(303);
});
