import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { EmailCodes } from '../../../dist/auth/email-codes.service.js';
import { sell, talk } from '../chat.js';
import { Client } from '../client.js';
import { playerWithPassword, report } from '../console.js';
import { addEvent } from '../events.js';
import { newAddress, type TestServer } from '../test-server.js';
import { addVenue } from '../venues.js';

/** Latitudes above 60 and longitudes above 100 cannot be confused with the seconds of a timestamp. */
export const OWNER_HOME = { lat: 61.218374, lon: -149.900629 };
const NEIGHBOUR_HOME = { lat: 61.193512, lon: -149.867743 };
export const VENUE_POINT = { lat: 61.205546, lon: -149.883418 };

/** In every text that the owner publishes, and that a block or the owner's deletion must hide. */
export const PUBLIC_MARKER = 'OwnerPublic';
/** In every text that no other role may read. */
export const PRIVATE_MARKER = 'OwnerPrivate';

export const PRACTICE_SESSION = { date: '2024-05-06', gameType: 'snooker', minutes: 30 };

export const createTeamName = () => `Team ${randomUUID()}`;

/** Builders of the roles, and of the values of path parameters. All content belongs to the owner. */
const FIXTURES: Record<string, (scenario: Scenario) => unknown> = {
  anonymous: ({ server }) => Object.assign(new Client(server.url), { email: newAddress() }),
  noProfile: ({ server }) => server.account(),
  stranger: (scenario) => scenario.createNeighbour(),
  moderator: async (scenario) =>
    Object.assign(await scenario.createNeighbour({ isModerator: true }), { isModerator: true }),
  owner: ({ owner }) => owner,
  async blocked(scenario) {
    const player = await scenario.createNeighbour();
    await scenario.owner.post('/blocks', { userId: player.id });
    return player;
  },
  async suspended(scenario) {
    const player = await scenario.createNeighbour();
    await scenario.server.setStatus(player, 'suspended');
    return player;
  },
  async deleting(scenario) {
    const player = await scenario.createNeighbour();
    await player.delete('/users/me');
    return player;
  },

  contentKind: () => 'post',
  legalDocumentName: () => 'terms',
  linkKind: () => 'events',
  ownerId: ({ owner }) => owner.id,
  blockedId: async (scenario) => (await scenario.get('blocked')).id,
  suspendedId: async (scenario) => (await scenario.get('suspended')).id,
  neighbourId: async (scenario) => (await scenario.createNeighbour()).id,
  deviceId: async ({ server, owner }) => (await server.secondDevice(owner)).refreshToken.split('.')[0],
  connectionRequesterId: (scenario) =>
    scenario.postAsNeighbour('/connections', { userId: scenario.owner.id }),
  async deletionToken(scenario) {
    // The token's holder may read this address, so its domain differs from that of the other players.
    const { email } = await scenario.server.account(`${randomUUID()}@example.org`);
    return (await scenario.issueCode('deleteAccount', email)).token;
  },
  async connectedPlayerId(scenario) {
    const playerId = await scenario.postAsNeighbour('/connections', { userId: scenario.owner.id });
    await scenario.owner.post(`/connections/${playerId}/accept`);
    return playerId;
  },

  async venueId({ owner }) {
    const { id } = await addVenue(owner, VENUE_POINT);
    await owner.put(`/venues/${id}/regulars/me`);
    return id;
  },
  businessId: (scenario) => scenario.createContent('/businesses', { name: 'Chalk Shop', category: 'shop' }),
  async eventId(scenario) {
    const venue = { id: await scenario.get('venueId') };
    const { id } = await addEvent(scenario.owner, venue, { title: `${PUBLIC_MARKER} event` });
    await scenario.owner.post(`/events/${id}/join`);
    return id;
  },
  participantId: async (scenario) =>
    scenario.postAsNeighbour(`/events/${await scenario.get('eventId')}/join`),

  postId: (scenario) => scenario.createContent('/posts', { text: `${PUBLIC_MARKER} post` }),
  commentId: async (scenario) =>
    scenario.createContent(`/posts/${await scenario.get('postId')}/comments`, { text: PUBLIC_MARKER }),
  listingId: async ({ owner }) => (await sell(owner, { title: `${PUBLIC_MARKER} listing` })).id,
  deletedPostId: (scenario) => scenario.deleteContent('/posts', 'postId'),
  deletedCommentId: (scenario) => scenario.deleteContent('/comments', 'commentId'),
  deletedListingId: (scenario) => scenario.deleteContent('/listings', 'listingId'),
  practiceSessionId: (scenario) =>
    scenario.createContent('/practice-sessions', { ...PRACTICE_SESSION, drillNote: PRIVATE_MARKER }),

  teamId: (scenario) => scenario.createContent('/teams', { name: createTeamName() }),
  teamRequesterId: async (scenario) =>
    scenario.postAsNeighbour(`/teams/${await scenario.get('teamId')}/requests`),
  async teamMemberId(scenario) {
    const playerId = await scenario.get('teamRequesterId');
    await scenario.owner.post(`/teams/${await scenario.get('teamId')}/requests/${playerId}/approve`);
    return playerId;
  },
  async teamInviteeId(scenario) {
    const userId = await scenario.get('neighbourId');
    await scenario.owner.post(`/teams/${await scenario.get('teamId')}/invitations`, { userId });
    return userId;
  },
  async teamInvitingStrangerId(scenario) {
    const teamId = await scenario.get('teamId');
    await scenario.owner.post(`/teams/${teamId}/invitations`, {
      userId: (await scenario.get('stranger')).id,
    });
    return teamId;
  },

  async message(scenario) {
    const thread = await talk(scenario.owner, await scenario.createNeighbour());
    const { message } = await thread.say(PRIVATE_MARKER, {
      photoUrls: [(await scenario.owner.upload()).url],
    });
    thread.socket.close();
    return message;
  },
  messageId: async (scenario) => (await scenario.get('message')).id,
  conversationId: async (scenario) => (await scenario.get('message')).conversationId,
  chatPhotoName: async (scenario) => basename((await scenario.get('message')).photos[0].url),

  async profilePhotoName({ owner }) {
    const { url } = await owner.upload();
    await owner.patch('/users/me', { photoUrl: url });
    return basename(url);
  },
  async reportId(scenario) {
    await scenario.get('profilePhotoName');
    return (await report(await scenario.createNeighbour(), 'user', scenario.owner)).id;
  },
};

const SINGLE_USE_FIXTURES = ['deletionToken'];

/** An owner, with their content and the other roles, each built on first use. */
export class Scenario {
  private readonly fixtures = new Map();

  private constructor(
    readonly server: TestServer,
    readonly owner: Client,
  ) {}

  static async create(server: TestServer): Promise<Scenario> {
    const profile = { displayName: PUBLIC_MARKER, homePoint: OWNER_HOME, homeLabel: PRIVATE_MARKER };
    return new Scenario(server, await playerWithPassword(server, profile));
  }

  /** A scenario with a new owner, which reuses this one's other actors, except the one who is blocked. */
  async replaceOwner(): Promise<Scenario> {
    const scenario = await Scenario.create(this.server);
    for (const role of ['noProfile', 'stranger', 'moderator', 'suspended', 'deleting'])
      scenario.fixtures.set(role, await this.get(role));
    return scenario;
  }

  async get(fixtureName: string) {
    if (SINGLE_USE_FIXTURES.includes(fixtureName)) return FIXTURES[fixtureName](this);
    if (!this.fixtures.has(fixtureName)) this.fixtures.set(fixtureName, FIXTURES[fixtureName](this));
    return this.fixtures.get(fixtureName);
  }

  createNeighbour(options = {}): Promise<Client> {
    return playerWithPassword(this.server, { homePoint: NEIGHBOUR_HOME, ...options });
  }

  /** Returns the link token and the code that a mail would hold. */
  issueCode(purpose: string, email: string, accountId?: string) {
    return this.server.app.get(EmailCodes).issue(purpose, email, accountId);
  }

  /** Sends a POST as a new player, and returns that player's id. */
  async postAsNeighbour(path: string, body?: object): Promise<string> {
    const player = await this.createNeighbour();
    await player.post(path, body);
    return player.id;
  }

  async createContent(collectionPath: string, body: object): Promise<string> {
    return (await this.owner.post(collectionPath, body)).id;
  }

  async deleteContent(collectionPath: string, fixtureName: string): Promise<string> {
    const id = await this.get(fixtureName);
    await this.owner.delete(`${collectionPath}/${id}`);
    return id;
  }
}
