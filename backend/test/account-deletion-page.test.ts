import { afterEach, expect, test } from 'vitest';
import {
  getAccountRow,
  keepAccount,
  requestSignInToken,
  signInByLink,
  verifySignInToken,
} from './support/account-deletion.js';
import { newAddress, serverForFile } from './support/index.js';

const server = serverForFile({ LOG_LEVEL: 'silent' });
afterEach(() => {
  server.mailbox.down = false;
});

async function submitForm(url: string, fields = {}) {
  const response = await fetch(new URL(url, server.url), {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return { status: response.status, html: await response.text() };
}

async function requestDeletionLink({ email }) {
  await submitForm('/delete-account', { email: ` ${email.toUpperCase()} ` });
  return server.mailbox.take(email, /Confirm deleting/);
}

test.each([
  { smtp: 'up', expectedStatus: 200 },
  { smtp: 'down', expectedStatus: 503 },
])(
  'responds identically for known and unknown addresses when SMTP is $smtp',
  async ({ smtp, expectedStatus }) => {
    const [knownEmail, unknownEmail] = [(await server.player()).email, newAddress()];
    server.mailbox.down = smtp === 'down';
    const { status, html } = await submitForm('/delete-account', { email: knownEmail });
    expect(status).toBe(expectedStatus);
    expect(await submitForm('/delete-account', { email: unknownEmail })).toEqual({
      status,
      html: html.replace(knownEmail, unknownEmail),
    });
  },
);

test('sends no link to an unknown address', async () => {
  const email = newAddress();
  await submitForm('/delete-account', { email });
  expect((await server.mailbox.take(email)).link).toBeUndefined();
});

test('redisplays an invalid address, escaped, with its error', async () => {
  const { status, html } = await submitForm('/delete-account', { email: 'Ann "<ann>"' });
  expect(status).toBe(400);
  expect(html).toContain('value="Ann &quot;&lt;ann&gt;&quot;"');
  expect(html).toContain('such as name@example.com');
});

test('rejects a request without a body', async () => {
  expect(await server.anonymous.status('POST', '/delete-account')).toBe(400);
});

test('opening the link neither consumes it nor deletes the account', async () => {
  const user = await server.player();
  const { link } = await requestDeletionLink(user);
  for (const method of ['GET', 'HEAD', 'GET']) expect(await server.anonymous.status(method, link)).toBe(200);
  expect(await getAccountRow(server, user)).toMatchObject({ status: 'active' });
});

test('submitting the confirmation form deletes the account', async () => {
  const user = await server.player();
  const { link } = await requestDeletionLink(user);
  expect((await submitForm(link, { eraseMessages: 'true' })).html).toContain('is being deleted');
  expect(await getAccountRow(server, user)).toMatchObject({ status: 'deleting', erase_messages: true });
});

test('a link works once', async () => {
  const user = await server.player();
  const { link } = await requestDeletionLink(user);
  await submitForm(link);
  await keepAccount(server, await signInByLink(server, user));
  expect((await submitForm(link)).status).toBe(400);
  expect(await getAccountRow(server, user)).toMatchObject({ status: 'active' });
});

test('submitting the confirmation form twice still says that the account is being deleted', async () => {
  const { link } = await requestDeletionLink(await server.player());
  await submitForm(link);
  expect((await submitForm(link)).html).toContain('your account is being deleted');
});

test('opening a used link offers a new one', async () => {
  const { link } = await requestDeletionLink(await server.player());
  await submitForm(link);
  const response = await fetch(link);
  expect(response.status).toBe(400);
  expect(await response.text()).toContain('href="/delete-account">Ask for a new link');
});

test('deletion and sign-in tokens are not interchangeable', async () => {
  const user = await server.player();
  const { token: deletionToken } = await requestDeletionLink(user);
  const signInToken = await requestSignInToken(server, user);
  expect((await verifySignInToken(server, deletionToken)).status).toBe(400);
  expect((await submitForm(`/delete-account/${signInToken}`)).status).toBe(400);
});

test('an expired link deletes nothing', async () => {
  const user = await server.player();
  const { link } = await requestDeletionLink(user);
  await server.sql(`UPDATE email_codes SET expires_at = now() - interval '1 second' WHERE email = $1`, [
    user.email,
  ]);
  expect((await submitForm(link)).html).toContain('This link has expired');
  expect(await getAccountRow(server, user)).toMatchObject({ status: 'active' });
});
