import { PASSWORD } from '../console.js';
import { venueAt } from '../venues.js';
import { allowOnlyModerator, ANYONE, MODERATOR_ONLY } from './access-policies.js';
import type { RouteTable } from './route.js';
import { VENUE_POINT } from './scenario.js';

/** Health checks, the API docs, public pages and the moderator console. */
export const WEB_ROUTES: RouteTable = {
  'GET /health': { access: ANYONE },
  'GET /ping': { access: ANYONE },

  'GET /docs': { access: ANYONE },
  'GET /docs-json': { access: ANYONE },

  'GET /legal/:name': { access: ANYONE, params: ['legalDocumentName'] },
  'GET /terms': { access: ANYONE },
  'GET /privacy': { access: ANYONE },
  'GET /open/:kind/:value': { access: ANYONE, params: ['linkKind', 'eventId'] },
  'GET /.well-known/apple-app-site-association': { access: ANYONE },
  'GET /.well-known/assetlinks.json': { access: ANYONE },
  'GET /delete-account': { access: ANYONE },
  'POST /delete-account': { access: ANYONE, body: (_, { email }) => ({ email }) },
  'GET /delete-account/:token': { access: ANYONE, params: ['deletionToken'] },
  'POST /delete-account/:token': {
    access: ANYONE,
    params: ['deletionToken'],
    body: () => ({ eraseMessages: true }),
  },

  'GET /moderation/sign-in': { access: ANYONE },
  'POST /moderation/sign-in': {
    access: allowOnlyModerator('status 401'),
    body: (_, { email }) => ({ email, password: PASSWORD }),
  },
  'POST /moderation/sign-out': { access: MODERATOR_ONLY },
  'GET /moderation': { access: MODERATOR_ONLY },
  'GET /moderation/log': { access: MODERATOR_ONLY },
  'GET /moderation/reports/:id': { access: MODERATOR_ONLY, params: ['reportId'] },
  'POST /moderation/reports/:id': {
    access: MODERATOR_ONLY,
    params: ['reportId'],
    body: () => ({ decision: 'dismiss' }),
  },
  'GET /moderation/reports/:id/files/:name': {
    access: MODERATOR_ONLY,
    params: ['reportId', 'profilePhotoName'],
  },
  'GET /moderation/accounts': { access: MODERATOR_ONLY },
  'GET /moderation/accounts/:id': { access: MODERATOR_ONLY, params: ['ownerId'] },
  'GET /moderation/accounts/:id/log': { access: MODERATOR_ONLY, params: ['ownerId'] },
  'POST /moderation/accounts/:id/suspend': { access: MODERATOR_ONLY, params: ['neighbourId'] },
  'POST /moderation/accounts/:id/reinstate': { access: MODERATOR_ONLY, params: ['suspendedId'] },
  'GET /moderation/accounts/:id/delete': { access: MODERATOR_ONLY, params: ['ownerId'] },
  'POST /moderation/accounts/:id/delete': { access: MODERATOR_ONLY, params: ['neighbourId'] },
  'GET /moderation/venues/:id': { access: MODERATOR_ONLY, params: ['venueId'] },
  'POST /moderation/venues/:id': {
    access: MODERATOR_ONLY,
    params: ['venueId'],
    body: () =>
      venueAt(`${VENUE_POINT.lat}, ${VENUE_POINT.lon}`, {
        'tables.snooker': '2',
        'opens.mon': '17:00',
        'closes.mon': '23:00',
      }),
  },
  'GET /moderation/venues/:id/remove': { access: MODERATOR_ONLY, params: ['venueId'] },
  'POST /moderation/venues/:id/remove': { access: MODERATOR_ONLY, params: ['venueId'] },
};
