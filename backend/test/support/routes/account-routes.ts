import { FormData } from 'undici';
import { plainPhoto } from '../client.js';
import { PASSWORD } from '../console.js';
import { newAddress } from '../test-server.js';
import {
  ACCOUNT_WRITE,
  ANY_ACCOUNT,
  ANY_PLAYER,
  ANYONE,
  PLAYER_WRITE,
  PRIVATE_READ,
  PRIVATE_WRITE,
  UNDO,
} from './access-policies.js';
import type { RouteTable } from './route.js';
import { VENUE_POINT } from './scenario.js';

/** Sign-in, the profile, media and a user's own data. */
export const ACCOUNT_ROUTES: RouteTable = {
  'POST /auth/password': {
    // Neither `anonymous` nor `noProfile` has a password.
    access: {
      ...ANYONE,
      anonymous: 'wrong_credentials',
      noProfile: 'wrong_credentials',
      deleting: 'account_deleting',
    },
    body: (_, { email }) => ({ email, password: PASSWORD, mode: 'signIn' }),
  },
  'POST /auth/email-link': { access: ANYONE, body: (_, { email }) => ({ email }) },
  'POST /auth/email-link/verify': {
    access: { ...ANYONE, deleting: 'unauthorized' },
    body: async (scenario, { email }) => ({ token: (await scenario.issueCode('signIn', email)).token }),
  },
  'POST /auth/keep-account': {
    access: ANYONE,
    async body(scenario) {
      const player = await scenario.createNeighbour();
      await player.delete('/users/me');
      const { token } = await scenario.issueCode('signIn', player.email);
      const refusal = await scenario.server.anonymous.call('POST', '/auth/email-link/verify', { token });
      return { keepToken: refusal.body.keepToken };
    },
  },
  'POST /auth/refresh': { access: ANY_ACCOUNT, body: (_, { refreshToken = 'none' }) => ({ refreshToken }) },
  'POST /auth/signout': { access: ANY_ACCOUNT },

  'POST /account/identity-code': { access: ACCOUNT_WRITE },
  'POST /account/password': {
    access: ACCOUNT_WRITE,
    async body(scenario, { id, email }) {
      const { code } = await scenario.issueCode('confirmIdentity', email, id);
      return { code, newPassword: 'a new password' };
    },
  },
  'POST /account/email': {
    access: ACCOUNT_WRITE,
    async body(scenario, { id, email }) {
      const { code } = await scenario.issueCode('confirmIdentity', email, id);
      return { code, email: newAddress() };
    },
  },
  'POST /account/email/confirm': {
    access: ACCOUNT_WRITE,
    async body(scenario, { id }) {
      const email = newAddress();
      const { code } = await scenario.issueCode('changeEmail', email, id);
      return { code, email };
    },
  },
  'GET /account/devices': { access: ANY_ACCOUNT },
  'DELETE /account/devices/:id': {
    access: { ...PRIVATE_WRITE, noProfile: 'not_found' },
    params: ['deviceId'],
  },

  'GET /users/me': { access: ANY_PLAYER },
  'PUT /users/me': {
    access: ACCOUNT_WRITE,
    body: () => ({ displayName: 'Ann', gameTypes: ['snooker'], skill: 'pro', homePoint: VENUE_POINT }),
  },
  'PATCH /users/me': { access: PLAYER_WRITE, body: () => ({ bio: 'Left-handed' }) },
  'PUT /users/me/up-for-game': {
    access: PLAYER_WRITE,
    body: () => ({ until: new Date(Date.now() + 3_600_000) }),
  },
  'DELETE /users/me/up-for-game': { access: PLAYER_WRITE },

  'POST /media': {
    access: ACCOUNT_WRITE,
    async body() {
      const form = new FormData();
      form.append('file', new Blob([await plainPhoto(32, 32)]), 'photo.jpg');
      return form;
    },
  },
  'GET /media/:name': {
    access: { ...PRIVATE_READ, anonymous: 'not_found', noProfile: 'not_found' },
    params: ['chatPhotoName'],
  },

  'GET /notices': { access: ANY_PLAYER },
  'GET /notices/unread': { access: ANY_PLAYER },
  'POST /notices/read': { access: ANY_PLAYER },

  'GET /users/me/archive': { access: ANY_ACCOUNT },
  'GET /users/me/deletion-preview': { access: ANY_ACCOUNT },
  'DELETE /users/me': { access: ANY_ACCOUNT, body: () => ({ eraseMessages: true }) },
  'GET /own-content': { access: ANY_PLAYER },
  'GET /own-content/:kind': { access: ANY_PLAYER, params: ['contentKind'] },
  'GET /own-content/:kind/count': { access: ANY_PLAYER, params: ['contentKind'] },
  'POST /own-content/:kind/delete': {
    access: PLAYER_WRITE,
    params: ['contentKind'],
    body: async (scenario) => ({ ids: [await scenario.get('postId')] }),
  },
  'POST /own-content/:kind/restore': {
    access: UNDO,
    params: ['contentKind'],
    body: async (scenario) => ({ ids: [await scenario.get('deletedPostId')] }),
  },
};
