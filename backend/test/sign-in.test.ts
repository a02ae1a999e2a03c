import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { Client, newAddress, serverForFile } from './support/index.js';

const server = serverForFile();
const password = 'chalk and cloth';

const withPassword = (mode: string, email: string, typed = password) =>
  server.anonymous.post('/auth/password', { email, password: typed, mode });
const verify = (payload, device = server.anonymous) => device.post('/auth/email-link/verify', payload);
const refresh = (refreshToken: string) => server.anonymous.post('/auth/refresh', { refreshToken });

async function signUp(email = newAddress()) {
  return {
    device: server.signedIn(await withPassword('signUp', email), email),
    proof: await server.mailbox.take(email),
    email,
  };
}

async function askForLink(email: string, resetPassword?: boolean) {
  await server.anonymous.post('/auth/email-link', { email, resetPassword });
  return server.mailbox.take(email);
}

describe('passwords', () => {
  test('"Ann@Example.com " and "ann@example.com" are one account', async () => {
    const created = await withPassword('signUp', 'Ann@Example.com ');
    expect(created).toMatchObject({ readOnly: false, hasProfile: false });
    expect((await withPassword('signIn', 'ann@example.com')).userId).toBe(created.userId);
    await expect(withPassword('signUp', 'ann@example.com')).rejects.toMatchObject({ statusCode: 409 });
  });

  test('a wrong password and an unknown address get the same refusal', async () => {
    const { email } = await signUp();
    const tryAs = (address) =>
      server.anonymous.call('POST', '/auth/password', { email: address, password: 'wrong', mode: 'signIn' });
    const known = await tryAs(email);
    expect(known.status).toBe(401);
    expect((await tryAs(newAddress())).body).toEqual(known.body);
  });

  test('the end of a long password counts', async () => {
    const email = newAddress();
    await withPassword('signUp', email, `${'x'.repeat(80)}a`);
    await expect(withPassword('signIn', email, `${'x'.repeat(80)}b`)).rejects.toMatchObject({
      statusCode: 401,
    });
  });

  test('each bad field gets its own message', async () => {
    await expect(withPassword('signUp', 'ann', 'short')).rejects.toMatchObject({
      statusCode: 400,
      fields: { email: expect.stringContaining('e-mail address'), password: 'Use at least 8 characters' },
    });
  });

  test('sixty people on one network all get in, while guessing at one address is stopped', async () => {
    const hall = await Promise.all(Array.from({ length: 60 }, () => withPassword('signUp', newAddress())));
    expect(new Set(hall.map(({ userId }) => userId)).size).toBe(60);
    const { email } = await signUp();
    await Promise.allSettled(Array.from({ length: 15 }, () => withPassword('signIn', email, 'guess')));
    await expect(withPassword('signIn', ` ${email.toUpperCase()}`)).rejects.toMatchObject({
      statusCode: 429,
      message: expect.stringContaining('15 in 10 minutes'),
    });
  });
});

describe('links and codes', () => {
  test('a scanner opens the link twice, then the user signs in with it, once', async () => {
    const { link, token } = await askForLink(newAddress());
    for (let scan = 0; scan < 2; scan++)
      expect(String(await server.anonymous.get(link))).toContain(`cuetown://sign-in/${token}`);
    expect(await verify({ token })).toMatchObject({ hasProfile: false });
    await expect(verify({ token })).rejects.toMatchObject({ code: 'link_expired' });
  });

  test('a code works as it is pasted, is stored only as a hash, and expires', async () => {
    const { email, id } = await server.player();
    const first = await askForLink(email);
    expect(
      Object.values((await server.sql('SELECT * FROM email_codes WHERE email = $1', [email]))[0]),
    ).not.toContain(first.code);
    expect(await verify({ email, code: ` ${first.code.slice(0, 3)} ${first.code.slice(3)}` })).toMatchObject({
      userId: id,
      hasProfile: true,
    });

    const { code, token } = await askForLink(email);
    await server.sql(
      `UPDATE email_codes SET expires_at = expires_at - interval '15 minutes' WHERE email = $1`,
      [email],
    );
    await expect(verify({ email, code })).rejects.toMatchObject({ code: 'wrong_code' });
    await expect(verify({ token })).rejects.toMatchObject({ code: 'link_expired' });
  });

  test('wrong tries count across resends, and leave the link open', async () => {
    const email = newAddress();
    for (let guess = 0; guess < 5; guess++) {
      const { code } = await askForLink(email);
      await expect(verify({ email, code: code === '000000' ? '111111' : '000000' })).rejects.toMatchObject({
        code: 'wrong_code',
      });
    }
    await server.sweep();
    const { code, token } = await askForLink(email);
    await expect(verify({ email, code })).rejects.toMatchObject({ code: 'too_many_codes' });
    expect(await verify({ token })).toHaveProperty('accessToken');
  });

  test("whoever registered someone else's address loses it when the owner proves it", async () => {
    const { device: squatter, email } = await signUp();
    await verify({ token: (await askForLink(email)).token });
    expect(await squatter.status('GET', '/account/devices')).toBe(401);
    await expect(withPassword('signIn', email)).rejects.toMatchObject({ statusCode: 401 });
  });

  test('proving the address on the signed-in device keeps the password and the sign-in', async () => {
    const { device, email, proof } = await signUp();
    await verify({ email, code: proof.code }, device);
    expect(await device.all('/account/devices')).toHaveLength(1);
    expect(await withPassword('signIn', email)).toMatchObject({ userId: device.id });
  });

  test('a forgotten password is reset by the mail, which signs other devices out', async () => {
    const old = await server.player();
    const { link, token } = await askForLink(old.email, true);
    expect(link).toContain('/open/reset-password/');
    await verify({ token, newPassword: 'a brand new one' });
    expect(await withPassword('signIn', old.email, 'a brand new one')).toMatchObject({ userId: old.id });
    expect(await old.status('GET', '/users/me')).toBe(401);
  });

  test('without a mail server, asking for a link says so and signing up still works', async () => {
    server.mailbox.down = true;
    await expect(askForLink(newAddress())).rejects.toMatchObject({
      statusCode: 503,
      code: 'mail_unavailable',
    });
    expect(await withPassword('signUp', newAddress())).toHaveProperty('accessToken');
    server.mailbox.down = false;
  });
});

describe('sign-ins', () => {
  test('a retried refresh gets the same token; an older one ends the sign-in', async () => {
    const { refreshToken: first } = await server.player();
    const second = await refresh(first);
    expect((await refresh(first)).refreshToken).toBe(second.refreshToken);
    const third = await refresh(second.refreshToken);
    await expect(refresh(first)).rejects.toMatchObject({ statusCode: 401 });
    await expect(refresh(third.refreshToken)).rejects.toMatchObject({ statusCode: 401 });
    expect(await server.signedIn(third).status('GET', '/users/me')).toBe(401);
  });

  test('a late retry counts as reuse', async () => {
    const player = await server.player();
    await refresh(player.refreshToken);
    await server.sql(
      `UPDATE sessions SET refreshed_at = now() - interval '2 minutes' WHERE account_id = $1`,
      [player.id],
    );
    await expect(refresh(player.refreshToken)).rejects.toMatchObject({ statusCode: 401 });
    expect(await player.status('GET', '/users/me')).toBe(401);
  });

  test('signing out ends that device at once, its socket too, and no other', async () => {
    const phone = await server.player();
    const tablet = await server.secondDevice(phone);
    const closed = once(await phone.connect(), 'disconnect');
    await phone.post('/auth/signout');
    await closed;
    expect([await phone.status('GET', '/users/me'), await tablet.status('GET', '/users/me')]).toEqual([
      401, 200,
    ]);
    await expect(phone.connect()).rejects.toMatchObject({ data: { statusCode: 401 } });
    await expect(new Client(server.url, 'nonsense').connect()).rejects.toMatchObject({
      data: { statusCode: 401 },
    });
  });

  test('a suspended user reads and signs out, but cannot write', async () => {
    const player = await server.player();
    await server.setStatus(player, 'suspended');
    expect(await player.get('/users/me')).toMatchObject({ readOnly: true, status: 'suspended' });
    expect(await refresh(player.refreshToken)).toMatchObject({ readOnly: true });
    await expect(player.patch('/users/me', { bio: 'Hi' })).rejects.toMatchObject({
      statusCode: 403,
      code: 'account_suspended',
    });
    expect(await player.status('POST', '/auth/signout')).toBe(204);
  });
});
