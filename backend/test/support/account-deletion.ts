import { AccountPurge } from '../../dist/own-data/account-purge.sweep.js';
import type { Client } from './client.js';
import { backdateDeletion, waitForMailQueue } from './own-data.js';
import type { TestServer } from './test-server.js';

export const runPurge = (server: TestServer) => server.app.get(AccountPurge).run();

/** Returns `undefined` once the account is purged. */
export const getAccountRow = async (server: TestServer, { id }: Client) =>
  (await server.sql('SELECT * FROM accounts WHERE id = $1', [id]))[0];

export const getUploadIds = async (server: TestServer, { id }: Client) =>
  (await server.sql('SELECT id FROM uploads WHERE owner_id = $1', [id])).map((upload) => upload.id);

export const listUploadFiles = async (server: TestServer, uploadIds: string[]) =>
  (await server.storedFiles()).filter((name) => uploadIds.includes(name.split('.')[0]));

/** Makes the deleted accounts of `users` due for the purge, once their queued e-mails have been sent. */
export async function endGracePeriod(server: TestServer, ...users: Client[]) {
  await waitForMailQueue(server);
  for (const user of users) await backdateDeletion(server, user);
}

export async function deleteAndBackdate(server: TestServer, user: Client) {
  await user.delete('/users/me');
  await backdateDeletion(server, user);
}

export async function requestSignInToken(server: TestServer, { email }: Client): Promise<string> {
  await server.anonymous.post('/auth/email-link', { email });
  return (await server.mailbox.take(email, /Sign in/)).token;
}

export const verifySignInToken = (server: TestServer, token: string) =>
  server.anonymous.call('POST', '/auth/email-link/verify', { token });

/** Returns the response body, which holds a `keepToken` if the account is being deleted. */
export const signInByLink = async (server: TestServer, user: Client) =>
  (await verifySignInToken(server, await requestSignInToken(server, user))).body;

export const keepAccount = (server: TestServer, { keepToken }) =>
  server.anonymous.call('POST', '/auth/keep-account', { keepToken });
