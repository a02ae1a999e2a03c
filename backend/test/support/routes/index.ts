import { DiscoveryService } from '@nestjs/core';
import { MESSAGE_METADATA } from '@nestjs/websockets/constants.js';
import type { TestServer } from '../test-server.js';
import { ACCOUNT_ROUTES } from './account-routes.js';
import { COMMUNITY_ROUTES } from './community-routes.js';
import type { RouteTable } from './route.js';
import { Scenario } from './scenario.js';
import { WEB_ROUTES } from './web-routes.js';

/** Every route and socket event. The access, bad-input and limit tests all iterate over it. */
export const ROUTES: RouteTable = { ...ACCOUNT_ROUTES, ...COMMUNITY_ROUTES, ...WEB_ROUTES };

export const READ_ROUTE_NAMES = Object.keys(ROUTES).filter((name) => name.startsWith('GET '));

/** A scenario in which every list has an item of the owner's. */
export async function createPopulatedScenario(server: TestServer): Promise<Scenario> {
  const scenario = await Scenario.create(server);
  const fixtureNames = READ_ROUTE_NAMES.flatMap((name) => ROUTES[name].params ?? []);
  const relatedPlayers = ['connectedPlayerId', 'participantId', 'teamMemberId', 'teamInviteeId'];
  for (const fixtureName of [...fixtureNames, ...relatedPlayers, 'commentId'])
    await scenario.get(fixtureName);
  return scenario;
}

/** Omits Swagger UI's static files. */
function listHttpRoutes({ app }: TestServer): string[] {
  const { stack } = app.getHttpAdapter().getInstance().router;
  const layers = stack.filter(({ route }) => route && !route.path.startsWith('/docs/'));
  return layers.flatMap(({ route }) =>
    Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
  );
}

function listSocketEvents({ app }: TestServer): string[] {
  return app
    .get(DiscoveryService)
    .getProviders()
    .flatMap(({ metatype }) => Object.values(Object.getOwnPropertyDescriptors(metatype?.prototype ?? {})))
    .filter(({ value }) => typeof value === 'function' && Reflect.hasMetadata(MESSAGE_METADATA, value))
    .map(({ value }) => `SOCKET ${Reflect.getMetadata(MESSAGE_METADATA, value)}`);
}

/** What the running server handles, named like the keys of `ROUTES`. */
export const listRegisteredRoutes = (server: TestServer) => [
  ...listHttpRoutes(server),
  ...listSocketEvents(server),
];
