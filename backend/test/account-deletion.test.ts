import { once } from 'node:events';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ConnectionsData } from '../dist/connections/connections.data.js';
import { AccountDeletion } from '../dist/own-data/account-deletion.service.js';
import { AccountPurge } from '../dist/own-data/account-purge.sweep.js';
import { talk } from './support/chat.js';
import { idsOf, newAddress, newTown, serverForFile } from './support/index.js';
import { backdateDeletion } from './support/own-data.js';

const server = serverForFile({ LOG_LEVEL: 'silent' });
afterEach(() => {
  vi.restoreAllMocks();
  server.mailbox.down = false;
});

const runPurge = () => server.app.get(AccountPurge).run();
const deleteByModerator = ({ id }) => server.app.get(AccountDeletion).request(id, { byModerator: true });
const getAccountRow = async ({ id }) => (await server.sql('SELECT * FROM accounts WHERE id = $1', [id]))[0];
const keepAccount = ({ keepToken }) => server.anonymous.call('POST', '/auth/keep-account', { keepToken });
const verifyToken = (token: string) => server.anonymous.call('POST', '/auth/email-link/verify', { token });

async function requestSignInToken({ email }): Promise<string> {
  await server.anonymous.post('/auth/email-link', { email });
  return (await server.mailbox.take(email, /Sign in/)).token;
}

const signIn = async (user) => (await verifyToken(await requestSignInToken(user))).body;

async function deleteAndBackdate(user) {
  await user.delete('/users/me');
  await backdateDeletion(server, user);
}

describe('a deletion request', () => {
  test('signs out every device and closes its socket', async () => {
    const user = await server.player();
    const secondDevice = await server.secondDevice(user);
    const disconnected = once(await secondDevice.connect(), 'disconnect');

    await user.delete('/users/me');

    await disconnected;
    for (const device of [user, secondDevice]) {
      expect(await device.status('GET', '/users/me')).toBe(401);
      expect(await device.status('POST', '/auth/refresh', { refreshToken: device.refreshToken })).toBe(401);
    }
  });

  test('invalidates unused sign-in links', async () => {
    const user = await server.player();
    const token = await requestSignInToken(user);
    await user.delete('/users/me');
    expect((await verifyToken(token)).status).toBe(400);
  });

  test('hides the profile', async () => {
    const [user, viewer] = await server.players(2, { homePoint: newTown() });
    expect(idsOf(await viewer.all('/users/nearby'))).toEqual([user.id]);
    await user.delete('/users/me');
    expect(await viewer.status('GET', `/users/${user.id}`)).toBe(404);
    expect(await viewer.all('/users/nearby')).toEqual([]);
  });

  test('schedules the purge 14 days later', async () => {
    const user = await server.player();
    const { purgeAt } = await user.delete('/users/me');
    expect(Date.parse(purgeAt) - (await getAccountRow(user)).deletion_requested_at).toBe(14 * 86_400_000);
  });

  test('is confirmed by e-mail', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    expect((await server.mailbox.take(user.email, /being deleted/)).text).toContain('Keep my account');
  });

  test('makes sign-in fail with account_deleting', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    expect(await signIn(user)).toMatchObject({ statusCode: 403, code: 'account_deleting' });
  });

  test('works without a profile', async () => {
    const user = await server.account();
    expect(await user.get('/users/me/deletion-preview')).toMatchObject({ cancelledEventCount: 0 });
    expect(await user.delete('/users/me')).toMatchObject({ canBeKept: true });
  });

  test('rejects a non-boolean eraseMessages', async () => {
    const user = await server.player();
    expect(await user.status('DELETE', '/users/me', { eraseMessages: 'perhaps' })).toBe(400);
  });

  test('ignores byModerator in the request body', async () => {
    const user = await server.player();
    expect(await user.delete('/users/me', { byModerator: true })).toMatchObject({ canBeKept: true });
  });
});

describe('"Keep my account"', () => {
  test('makes the profile and its photo visible again', async () => {
    const [user, viewer] = await server.players(2);
    const { url } = await user.upload();
    await user.patch('/users/me', { photoUrl: url });
    await user.delete('/users/me');
    expect(await viewer.status('GET', url)).toBe(404);

    await keepAccount(await signIn(user));

    expect(await viewer.status('GET', `/users/${user.id}`)).toBe(200);
    expect(await viewer.status('GET', url)).toBe(200);
  });

  test('cancels the purge and resets eraseMessages', async () => {
    const user = await server.player();
    await user.delete('/users/me', { eraseMessages: true });
    await backdateDeletion(server, user);
    await keepAccount(await signIn(user));
    await runPurge();
    expect(await getAccountRow(user)).toMatchObject({ status: 'active', erase_messages: false });
  });

  test('leaves the earlier sessions signed out', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    await keepAccount(await signIn(user));
    expect(await user.status('GET', '/users/me')).toBe(401);
  });

  test('rejects a keepToken from an earlier deletion request', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    const signInReply = await signIn(user);
    await server.signedIn((await keepAccount(signInReply)).body).delete('/users/me');
    expect((await keepAccount(signInReply)).body.code).toBe('cannot_keep');
  });

  test('rejects a keepToken issued before a password reset', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    const signInReply = await signIn(user);
    const reset = { token: await requestSignInToken(user), newPassword: 'a new password' };
    await server.anonymous.call('POST', '/auth/email-link/verify', reset);
    expect((await keepAccount(signInReply)).body.code).toBe('cannot_keep');
  });

  test('restores a suspension', async () => {
    const user = await server.player();
    await server.setStatus(user, 'suspended');
    await user.delete('/users/me');
    const { body } = await keepAccount(await signIn(user));
    expect(body.readOnly).toBe(true);
    expect(await server.signedIn(body).status('PATCH', '/users/me', { bio: 'Back' })).toBe(403);
  });

  test('is not offered after a moderator’s deletion, even if the user then requests deletion', async () => {
    const user = await server.player();
    await deleteByModerator(user);
    await server.mailbox.take(user.email, /moderator deleted/);
    await server.app.get(AccountDeletion).request(user.id);
    expect(await signIn(user)).toMatchObject({ code: 'account_deleting', keepToken: null });
  });

  test('rejects a keepToken issued before a moderator’s deletion', async () => {
    const user = await server.player();
    const { purgeAt } = await user.delete('/users/me');
    const signInReply = await signIn(user);
    expect(await deleteByModerator(user)).toEqual({ purgeAt, canBeKept: false });
    expect((await keepAccount(signInReply)).body.code).toBe('cannot_keep');
  });

  test('racing the purge keeps the whole account or none of it', async () => {
    const users = await server.players(4);
    const signInReplies = [];
    for (const user of users) {
      await user.upload();
      await deleteAndBackdate(user);
      signInReplies.push(await signIn(user));
    }

    const [, ...responses] = await Promise.all([runPurge(), ...signInReplies.map(keepAccount)]);

    for (const [index, user] of users.entries()) {
      const uploads = await server.sql('SELECT FROM uploads WHERE owner_id = $1', [user.id]);
      const account = await getAccountRow(user);
      expect({
        httpStatus: responses[index].status,
        accountStatus: account?.status,
        uploadCount: uploads.length,
      }).toBeOneOf([
        { httpStatus: 200, accountStatus: 'active', uploadCount: 1 },
        { httpStatus: 403, accountStatus: undefined, uploadCount: 0 },
      ]);
    }
  });
});

describe('the purge', () => {
  test('skips an account one hour before its grace period ends', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    await backdateDeletion(server, user, 14 * 24 - 1);
    await runPurge();
    expect(await getAccountRow(user)).toMatchObject({ status_if_kept: 'active' });
  });

  test('erases the files of the avatar and of an unattached upload', async () => {
    const user = await server.player();
    const [avatar, unattached] = [await user.upload(), await user.upload()];
    const urls = [avatar, unattached].flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
    const listFiles = async () =>
      (await server.storedFiles()).filter((name) => urls.some((url) => url.endsWith(name)));
    await user.patch('/users/me', { photoUrl: avatar.url });
    await deleteAndBackdate(user);
    expect(await listFiles()).toHaveLength(4);

    await runPurge();

    expect(await listFiles()).toEqual([]);
    for (const url of urls) expect(await server.anonymous.status('GET', url)).toBe(404);
  });

  test('frees the address for a new account', async () => {
    const user = await server.account();
    await deleteAndBackdate(user);
    await runPurge();
    const { userId, accessToken } = await signIn(user);
    expect(accessToken).toBeTruthy();
    expect(userId).not.toBe(user.id);
  });

  describe('that fails for one account', () => {
    const failPurgeOf = (user) =>
      vi.spyOn(server.app.get(ConnectionsData), 'erase').mockImplementation(async (userId) => {
        if (userId === user.id) throw new Error(`Injected failure for userId ${userId}`);
        return 0;
      });

    test('still erases the other accounts', async () => {
      const [failingUser, ...otherUsers] = await server.players(4);
      for (const user of [failingUser, ...otherUsers]) await deleteAndBackdate(user);
      failPurgeOf(failingUser);
      await runPurge();
      expect(await getAccountRow(failingUser)).toMatchObject({ status: 'deleting' });
      for (const user of otherUsers) expect(await getAccountRow(user)).toBeUndefined();
    });

    test('does not let the partly erased account be kept', async () => {
      const user = await server.player();
      await deleteAndBackdate(user);
      const signInReply = await signIn(user);
      failPurgeOf(user);
      await runPurge();
      expect((await keepAccount(signInReply)).body.code).toBe('cannot_keep');
    });
  });
});

describe('the /delete-account page', () => {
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
    for (const method of ['GET', 'HEAD', 'GET'])
      expect(await server.anonymous.status(method, link)).toBe(200);
    expect(await getAccountRow(user)).toMatchObject({ status: 'active' });
  });

  test('submitting the confirmation form deletes the account', async () => {
    const user = await server.player();
    const { link } = await requestDeletionLink(user);
    expect((await submitForm(link, { eraseMessages: 'true' })).html).toContain('is being deleted');
    expect(await getAccountRow(user)).toMatchObject({ status: 'deleting', erase_messages: true });
  });

  test('a link works once', async () => {
    const user = await server.player();
    const { link } = await requestDeletionLink(user);
    await submitForm(link);
    await keepAccount(await signIn(user));
    expect((await submitForm(link)).status).toBe(400);
    expect(await getAccountRow(user)).toMatchObject({ status: 'active' });
  });

  test('deletion and sign-in tokens are not interchangeable', async () => {
    const user = await server.player();
    const { token: deletionToken } = await requestDeletionLink(user);
    const signInToken = await requestSignInToken(user);
    expect((await verifyToken(deletionToken)).status).toBe(400);
    expect((await submitForm(`/delete-account/${signInToken}`)).status).toBe(400);
  });

  test('an expired link deletes nothing', async () => {
    const user = await server.player();
    const { link } = await requestDeletionLink(user);
    await server.sql(`UPDATE email_codes SET expires_at = now() - interval '1 second' WHERE email = $1`, [
      user.email,
    ]);
    expect((await submitForm(link)).html).toContain('This link has expired');
    expect(await getAccountRow(user)).toMatchObject({ status: 'active' });
  });
});

describe('eraseMessages', () => {
  async function sendUnreadMessage() {
    const [sender, recipient] = await server.players(2);
    const chat = await talk(sender, recipient);
    await chat.say('Good game');
    chat.socket.close();
    return { sender, recipient, conversationId: chat.id };
  }

  test('removes the erased messages from the unread count', async () => {
    const { sender, recipient } = await sendUnreadMessage();
    await sender.delete('/users/me', { eraseMessages: true });
    expect(await recipient.get('/conversations/unread')).toEqual({ count: 0 });
  });

  test("in a second deletion request invalidates the recipient's cached thread", async () => {
    const { sender, recipient, conversationId } = await sendUnreadMessage();
    await sender.delete('/users/me');
    await server.anonymous.post('/delete-account', { email: sender.email });
    const { link } = await server.mailbox.take(sender.email, /Confirm deleting/);
    const { checkedAt } = await recipient.get('/conversations/deletions');
    await server.anonymous.post(link, { eraseMessages: true });
    const { conversationIds } = await recipient.get('/conversations/deletions', { since: checkedAt });
    expect(conversationIds).toEqual([conversationId]);
  });
});
