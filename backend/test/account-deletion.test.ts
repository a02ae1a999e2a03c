import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { AccountDeletion } from '../dist/own-data/account-deletion.service.js';
import {
  deleteAndBackdate,
  getAccountRow,
  keepAccount,
  requestSignInToken,
  runPurge,
  signInByLink,
  verifySignInToken,
} from './support/account-deletion.js';
import { idsOf, newTown, serverForFile } from './support/index.js';
import { backdateDeletion } from './support/own-data.js';

const server = serverForFile();

const deleteByModerator = ({ id }) => server.app.get(AccountDeletion).request(id, { byModerator: true });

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
    const token = await requestSignInToken(server, user);
    await user.delete('/users/me');
    expect((await verifySignInToken(server, token)).status).toBe(400);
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
    expect(Date.parse(purgeAt) - (await getAccountRow(server, user)).deletion_requested_at).toBe(
      14 * 86_400_000,
    );
  });

  test('is confirmed by e-mail', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    expect((await server.mailbox.take(user.email, /being deleted/)).text).toContain('Keep my account');
  });

  test('by a moderator is e-mailed with the contact address', async () => {
    const user = await server.player();
    await deleteByModerator(user);
    expect((await server.mailbox.take(user.email, /moderator deleted/)).text).toContain(
      server.env.CONTACT_EMAIL,
    );
  });

  test('makes sign-in fail with account_deleting', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    expect(await signInByLink(server, user)).toMatchObject({ statusCode: 403, code: 'account_deleting' });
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

    await keepAccount(server, await signInByLink(server, user));

    expect(await viewer.status('GET', `/users/${user.id}`)).toBe(200);
    expect(await viewer.status('GET', url)).toBe(200);
  });

  test('cancels the purge and resets eraseMessages', async () => {
    const user = await server.player();
    await user.delete('/users/me', { eraseMessages: true });
    await backdateDeletion(server, user);
    await keepAccount(server, await signInByLink(server, user));
    await runPurge(server);
    expect(await getAccountRow(server, user)).toMatchObject({ status: 'active', erase_messages: false });
  });

  test('leaves the earlier sessions signed out', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    await keepAccount(server, await signInByLink(server, user));
    expect(await user.status('GET', '/users/me')).toBe(401);
  });

  test('rejects a keepToken from an earlier deletion request', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    const signInReply = await signInByLink(server, user);
    await server.signedIn((await keepAccount(server, signInReply)).body).delete('/users/me');
    expect((await keepAccount(server, signInReply)).body.code).toBe('cannot_keep');
  });

  test('rejects a keepToken issued before a password reset', async () => {
    const user = await server.player();
    await user.delete('/users/me');
    const signInReply = await signInByLink(server, user);
    const reset = { token: await requestSignInToken(server, user), newPassword: 'a new password' };
    await server.anonymous.call('POST', '/auth/email-link/verify', reset);
    expect((await keepAccount(server, signInReply)).body.code).toBe('cannot_keep');
  });

  test('restores a suspension', async () => {
    const user = await server.player();
    await server.setStatus(user, 'suspended');
    await user.delete('/users/me');
    const { body } = await keepAccount(server, await signInByLink(server, user));
    expect(body.readOnly).toBe(true);
    expect(await server.signedIn(body).status('PATCH', '/users/me', { bio: 'Back' })).toBe(403);
  });

  test('is not offered after a moderator’s deletion, even if the user then requests deletion', async () => {
    const user = await server.player();
    await deleteByModerator(user);
    await server.mailbox.take(user.email, /moderator deleted/);
    await server.app.get(AccountDeletion).request(user.id);
    expect(await signInByLink(server, user)).toMatchObject({ code: 'account_deleting', keepToken: null });
  });

  test('rejects a keepToken issued before a moderator’s deletion', async () => {
    const user = await server.player();
    const { purgeAt } = await user.delete('/users/me');
    const signInReply = await signInByLink(server, user);
    expect(await deleteByModerator(user)).toEqual({ purgeAt, canBeKept: false });
    expect((await keepAccount(server, signInReply)).body.code).toBe('cannot_keep');
  });

  test('racing the purge keeps the whole account or none of it', async () => {
    const users = await server.players(4);
    const signInReplies = [];
    for (const user of users) {
      await user.upload();
      await deleteAndBackdate(server, user);
      signInReplies.push(await signInByLink(server, user));
    }

    const [, ...responses] = await Promise.all([
      runPurge(server),
      ...signInReplies.map((reply) => keepAccount(server, reply)),
    ]);

    for (const [index, user] of users.entries()) {
      const uploads = await server.sql('SELECT FROM uploads WHERE owner_id = $1', [user.id]);
      const account = await getAccountRow(server, user);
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
