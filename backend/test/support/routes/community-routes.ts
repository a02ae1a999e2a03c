import { randomUUID } from 'node:crypto';
import { A_CUE } from '../chat.js';
import { eventAt } from '../events.js';
import { venueAt } from '../venues.js';
import {
  ANY_PLAYER,
  CONTENT_EDIT,
  CONTENT_INTERACTION,
  CONTENT_READ,
  PLAYER_WRITE,
  PRIVATE_READ,
  PRIVATE_WRITE,
  PUBLIC_RESOURCE_EDIT,
  UNDO,
} from './access-policies.js';
import type { RouteTable } from './route.js';
import { createTeamName, PRACTICE_SESSION, VENUE_POINT, type Scenario } from './scenario.js';

const buildUserIdBody = (fixtureName: string) => async (scenario: Scenario) => ({
  userId: await scenario.get(fixtureName),
});

/** What players share with each other. */
export const COMMUNITY_ROUTES: RouteTable = {
  'GET /users/nearby': { access: ANY_PLAYER },
  'GET /users/:id': { access: CONTENT_READ, params: ['ownerId'] },
  'GET /tonight': { access: ANY_PLAYER },

  'GET /blocks': { access: ANY_PLAYER },
  'POST /blocks': { access: PLAYER_WRITE, body: buildUserIdBody('neighbourId') },
  'DELETE /blocks/:userId': { access: PLAYER_WRITE, params: ['blockedId'] },

  'GET /connections': { access: ANY_PLAYER },
  'GET /connections/counts': { access: ANY_PLAYER },
  'POST /connections': {
    access: { ...CONTENT_INTERACTION, owner: 'invalid_input' },
    body: buildUserIdBody('ownerId'),
  },
  'POST /connections/:userId/accept': { access: PRIVATE_WRITE, params: ['connectionRequesterId'] },
  'POST /connections/:userId/decline': { access: PRIVATE_WRITE, params: ['connectionRequesterId'] },
  'DELETE /connections/:userId': { access: PRIVATE_WRITE, params: ['connectedPlayerId'] },

  'GET /venues': { access: ANY_PLAYER },
  'GET /venues/map': { access: ANY_PLAYER, query: { west: -150, south: 61, east: -149, north: 62 } },
  'GET /venues/suggestions': { access: ANY_PLAYER },
  'POST /venues': { access: PLAYER_WRITE, body: () => venueAt(VENUE_POINT) },
  'GET /venues/:id': { access: ANY_PLAYER, params: ['venueId'] },
  'PATCH /venues/:id': { access: PUBLIC_RESOURCE_EDIT, params: ['venueId'], body: () => ({ type: 'bar' }) },
  'DELETE /venues/:id': { access: PUBLIC_RESOURCE_EDIT, params: ['venueId'] },
  'POST /venues/:id/confirm': { access: PLAYER_WRITE, params: ['venueId'] },
  'GET /venues/:id/events': { access: ANY_PLAYER, params: ['venueId'] },
  'GET /venues/:id/regulars': { access: ANY_PLAYER, params: ['venueId'] },
  'PUT /venues/:id/regulars/me': { access: PLAYER_WRITE, params: ['venueId'] },
  'DELETE /venues/:id/regulars/me': { access: PLAYER_WRITE, params: ['venueId'] },

  'GET /businesses': { access: ANY_PLAYER },
  'POST /businesses': { access: PLAYER_WRITE, body: () => ({ name: 'Cue School', category: 'instructor' }) },
  'GET /businesses/:id': { access: ANY_PLAYER, params: ['businessId'] },
  'PATCH /businesses/:id': {
    access: PUBLIC_RESOURCE_EDIT,
    params: ['businessId'],
    body: () => ({ category: 'bar' }),
  },
  'DELETE /businesses/:id': { access: PUBLIC_RESOURCE_EDIT, params: ['businessId'] },
  'GET /businesses/:id/events': { access: ANY_PLAYER, params: ['businessId'] },

  'GET /events': { access: ANY_PLAYER },
  'GET /events/going': { access: ANY_PLAYER },
  'GET /events/hosting': { access: ANY_PLAYER },
  'POST /events': {
    access: PLAYER_WRITE,
    body: async (scenario) => eventAt({ id: await scenario.get('venueId') }),
  },
  'GET /events/:id': { access: CONTENT_READ, params: ['eventId'] },
  'PATCH /events/:id': { access: CONTENT_EDIT, params: ['eventId'], body: () => ({ capacity: 16 }) },
  'DELETE /events/:id': { access: CONTENT_EDIT, params: ['eventId'] },
  'POST /events/:id/cancel': {
    access: CONTENT_EDIT,
    params: ['eventId'],
    body: () => ({ scope: 'thisDate' }),
  },
  'POST /events/:id/join': { access: CONTENT_INTERACTION, params: ['eventId'] },
  'POST /events/:id/wait': { access: CONTENT_INTERACTION, params: ['eventId'] },
  'POST /events/:id/leave': { access: CONTENT_INTERACTION, params: ['eventId'] },
  'GET /events/:id/participants': { access: CONTENT_READ, params: ['eventId'] },
  'DELETE /events/:id/participants/:userId': { access: CONTENT_EDIT, params: ['eventId', 'participantId'] },

  'GET /posts': { access: ANY_PLAYER },
  'POST /posts': { access: PLAYER_WRITE, body: () => ({ text: 'Ran the table' }) },
  'GET /posts/:id': { access: CONTENT_READ, params: ['postId'] },
  'DELETE /posts/:id': { access: CONTENT_EDIT, params: ['postId'] },
  'POST /posts/:id/restore': { access: UNDO, params: ['deletedPostId'] },
  'PUT /posts/:id/like': { access: CONTENT_INTERACTION, params: ['postId'] },
  'DELETE /posts/:id/like': { access: CONTENT_INTERACTION, params: ['postId'] },
  'GET /posts/:id/comments': { access: CONTENT_READ, params: ['postId'] },
  'POST /posts/:id/comments': {
    access: CONTENT_INTERACTION,
    params: ['postId'],
    body: () => ({ text: 'Nice' }),
  },
  'DELETE /comments/:id': { access: CONTENT_EDIT, params: ['commentId'] },
  'POST /comments/:id/restore': { access: UNDO, params: ['deletedCommentId'] },

  'GET /listings': { access: ANY_PLAYER },
  'GET /listings/mine': { access: ANY_PLAYER },
  'POST /listings': { access: PLAYER_WRITE, body: () => A_CUE },
  'GET /listings/:id': { access: CONTENT_READ, params: ['listingId'] },
  'PATCH /listings/:id': { access: CONTENT_EDIT, params: ['listingId'], body: () => ({ priceMinor: 100 }) },
  'DELETE /listings/:id': { access: CONTENT_EDIT, params: ['listingId'] },
  'POST /listings/:id/restore': { access: UNDO, params: ['deletedListingId'] },

  'GET /practice-sessions': { access: ANY_PLAYER },
  'GET /practice-sessions/weeks': { access: ANY_PLAYER },
  'POST /practice-sessions': { access: PLAYER_WRITE, body: () => PRACTICE_SESSION },
  'GET /practice-sessions/:id': { access: PRIVATE_READ, params: ['practiceSessionId'] },
  'PATCH /practice-sessions/:id': {
    access: PRIVATE_WRITE,
    params: ['practiceSessionId'],
    body: () => ({ minutes: 45 }),
  },
  'DELETE /practice-sessions/:id': { access: PRIVATE_WRITE, params: ['practiceSessionId'] },

  'GET /teams': { access: ANY_PLAYER },
  'GET /teams/mine': { access: ANY_PLAYER },
  'POST /teams': { access: PLAYER_WRITE, body: () => ({ name: createTeamName() }) },
  'GET /teams/:id': { access: CONTENT_READ, params: ['teamId'] },
  'PATCH /teams/:id': { access: CONTENT_EDIT, params: ['teamId'], body: () => ({ description: 'Tuesdays' }) },
  'DELETE /teams/:id': { access: CONTENT_EDIT, params: ['teamId'] },
  'GET /teams/:id/events': { access: CONTENT_READ, params: ['teamId'] },
  'PUT /teams/:id/events/:eventId': { access: CONTENT_EDIT, params: ['teamId', 'eventId'] },
  'DELETE /teams/:id/events/:eventId': { access: CONTENT_EDIT, params: ['teamId', 'eventId'] },
  'POST /teams/:id/requests': {
    access: { ...CONTENT_INTERACTION, owner: 'already_member' },
    params: ['teamId'],
  },
  'POST /teams/:id/requests/:userId/approve': { access: CONTENT_EDIT, params: ['teamId', 'teamRequesterId'] },
  'POST /teams/:id/requests/:userId/decline': { access: CONTENT_EDIT, params: ['teamId', 'teamRequesterId'] },
  'POST /teams/:id/invitations': {
    access: CONTENT_EDIT,
    params: ['teamId'],
    body: buildUserIdBody('neighbourId'),
  },
  'POST /teams/:id/invitations/accept': {
    access: { ...PRIVATE_WRITE, stranger: 'ok', owner: 'not_found' },
    params: ['teamInvitingStrangerId'],
  },
  'DELETE /teams/:id/invitations/:userId': { access: CONTENT_EDIT, params: ['teamId', 'teamInviteeId'] },
  'POST /teams/:id/leave': {
    access: { ...PRIVATE_WRITE, stranger: 'ok', owner: 'captain_must_transfer' },
    params: ['teamInvitingStrangerId'],
  },
  'DELETE /teams/:id/members/:userId': { access: CONTENT_EDIT, params: ['teamId', 'teamMemberId'] },
  'PUT /teams/:id/captain': {
    access: CONTENT_EDIT,
    params: ['teamId'],
    body: buildUserIdBody('teamMemberId'),
  },

  'GET /conversations': { access: ANY_PLAYER },
  'GET /conversations/unread': { access: ANY_PLAYER },
  'GET /conversations/deletions': { access: ANY_PLAYER },
  'POST /conversations': {
    access: { ...PLAYER_WRITE, blocked: 'cannot_message', owner: 'invalid_input' },
    body: buildUserIdBody('ownerId'),
  },
  'GET /conversations/:id': { access: PRIVATE_READ, params: ['conversationId'] },
  'GET /conversations/:id/messages': { access: PRIVATE_READ, params: ['conversationId'] },
  'POST /conversations/:id/read': { access: PRIVATE_READ, params: ['conversationId'], body: () => ({}) },
  'DELETE /messages/:id': { access: PRIVATE_WRITE, params: ['messageId'] },
  'SOCKET message:send': {
    access: PRIVATE_WRITE,
    body: async (scenario) => ({
      conversationId: await scenario.get('conversationId'),
      clientId: randomUUID(),
      text: 'Tonight?',
      photoUrls: [],
    }),
  },

  'POST /reports': {
    access: { ...PLAYER_WRITE, owner: 'invalid_input' },
    body: ({ owner }) => ({ targetKind: 'user', targetId: owner.id, reason: 'spam' }),
  },
};
