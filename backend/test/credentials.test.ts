import { expect, test } from 'vitest';
import { newAddress, serverForFile } from './support/index.js';

const server = serverForFile();
const currentPassword = 'the first password';

const signIn = (email: string, password: string) =>
  server.anonymous.status('POST', '/auth/password', { email, password, mode: 'signIn' });

async function identityCode(player) {
  await player.post('/account/identity-code');
  return (await server.mailbox.take(player.email, /it is you/)).code;
}

async function playerWithPassword() {
  const player = await server.player();
  await player.post('/account/password', { code: await identityCode(player), newPassword: currentPassword });
  await server.mailbox.take(player.email, /password was changed/);
  return player;
}

test('a change needs the current password or a fresh code for that purpose', async () => {
  const player = await playerWithPassword();
  await server.anonymous.post('/auth/email-link', { email: player.email });
  const { code: signInCode } = await server.mailbox.take(player.email, /Sign in/);
  for (const proof of [{}, { currentPassword: 'wrong' }, { code: signInCode }]) {
    expect(
      await player.status('POST', '/account/password', { ...proof, newPassword: 'something else' }),
    ).toBe(400);
    expect(await player.status('POST', '/account/email', { ...proof, email: newAddress() })).toBe(400);
  }
  expect(await signIn(player.email, currentPassword)).toBe(200);
});

test('a new password signs other devices out, and voids open links and a pending change of address', async () => {
  const phone = await playerWithPassword();
  const tablet = await server.secondDevice(phone);
  const email = newAddress();
  await phone.post('/account/email', { email, currentPassword });
  await server.anonymous.post('/auth/email-link', { email: phone.email });

  await phone.post('/account/password', { currentPassword, newPassword: 'the second password' });

  expect([await phone.status('GET', '/users/me'), await tablet.status('GET', '/users/me')]).toEqual([
    200, 401,
  ]);
  expect([
    await signIn(phone.email, currentPassword),
    await signIn(phone.email, 'the second password'),
  ]).toEqual([401, 200]);
  const { token } = await server.mailbox.take(phone.email, /Sign in/);
  expect(await server.anonymous.status('POST', '/auth/email-link/verify', { token })).toBe(400);
  expect(
    await phone.status('POST', '/account/email/confirm', {
      email,
      code: (await server.mailbox.take(email)).code,
    }),
  ).toBe(400);
});

test('a new address counts once it is confirmed there, by the one who asked, and the old one is told', async () => {
  const player = await playerWithPassword();
  const email = newAddress();
  await player.post('/account/email', { email, currentPassword });
  const { code } = await server.mailbox.take(email);
  expect((await player.get('/users/me')).email).toBe(player.email);
  expect(await (await server.player()).status('POST', '/account/email/confirm', { email, code })).toBe(400);

  await player.post('/account/email/confirm', { email, code });

  expect(await player.get('/users/me')).toMatchObject({ email, emailProven: true });
  expect((await server.mailbox.take(player.email, /address was changed/)).text).not.toContain(email);
  expect([await signIn(player.email, currentPassword), await signIn(email, currentPassword)]).toEqual([
    401, 200,
  ]);
});

test('an address that was taken in the meantime is refused', async () => {
  const player = await playerWithPassword();
  const email = newAddress();
  await player.post('/account/email', { email, currentPassword });
  await server.account(email);
  const { code } = await server.mailbox.take(email);
  await expect(player.post('/account/email/confirm', { email, code })).rejects.toMatchObject({
    code: 'email_taken',
  });
});

test("a player sees their devices and ends any, but nobody else's", async () => {
  const [phone, stranger] = await server.players(2);
  const tablet = await server.secondDevice(phone);
  const [other, own] = await phone.all('/account/devices');
  expect([other.isThisOne, own.isThisOne]).toEqual([false, true]);
  expect(await stranger.status('DELETE', `/account/devices/${other.id}`)).toBe(404);
  await phone.delete(`/account/devices/${other.id}`);
  expect(await tablet.status('GET', '/users/me')).toBe(401);
});
