import { beforeAll, describe, expect, test } from 'vitest';
import { serverForFile } from './support/index.js';
import { ROLES } from './support/routes/access-policies.js';
import { COMMUNITY_ROUTES } from './support/routes/community-routes.js';
import {
  createPopulatedScenario,
  listRegisteredRoutes,
  READ_ROUTE_NAMES,
  ROUTES,
} from './support/routes/index.js';
import { buildRequest } from './support/routes/route.js';
import { PRIVATE_MARKER, PUBLIC_MARKER, Scenario } from './support/routes/scenario.js';
import { sendRequest } from './support/routes/send-request.js';

const server = serverForFile({
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
});

const routeNames = Object.keys(ROUTES);
const writeRouteNames = routeNames.filter((name) => !READ_ROUTE_NAMES.includes(name));

// Each pattern matches a home point and the centre of its grid cell.
const OWNER_COORDINATE = /61\.21\d|149\.(89|90)\d/;
const NEIGHBOUR_COORDINATE = /61\.19\d|149\.86\d/;

async function requestAs(role: string, routeName: string, scenario: Scenario) {
  const actor = await scenario.get(role);
  const request = await buildRequest(ROUTES[routeName], scenario, actor);
  return { role, routeName, ...(await sendRequest(server.url, actor, routeName, request)) };
}

/** The owner's request is last, because it may delete the resource. */
async function requestAsEveryRole(routeName: string, scenario: Scenario) {
  const otherRoles = ROLES.filter((role) => role !== 'owner');
  const otherReplies = await Promise.all(otherRoles.map((role) => requestAs(role, routeName, scenario)));
  return [...otherReplies, await requestAs('owner', routeName, scenario)];
}

/** The read routes whose reply to `role` contains text that the owner published. */
async function findRoutesShowingOwner(role: string, scenario: Scenario): Promise<string[]> {
  const replies = await Promise.all(READ_ROUTE_NAMES.map((name) => requestAs(role, name, scenario)));
  return replies.filter(({ text }) => text.includes(PUBLIC_MARKER)).map(({ routeName }) => routeName);
}

function describeRoute(routeName: string, getScenario: () => Scenario | Promise<Scenario>): void {
  describe(routeName, () => {
    let owner;
    let replies;
    beforeAll(async () => {
      const scenario = await getScenario();
      owner = scenario.owner;
      replies = await requestAsEveryRole(routeName, scenario);
    });

    test('gives each role the outcome in the table', () => {
      const outcomes = Object.fromEntries(replies.map(({ role, outcome }) => [role, outcome]));
      expect(outcomes).toEqual(ROUTES[routeName].access);
    });

    test("sends no other role the owner's private data", () => {
      const secrets = [owner.email, owner.accessToken, owner.refreshToken, PRIVATE_MARKER];
      for (const { role, text } of replies.filter(({ role }) => role !== 'owner')) {
        expect(text, role).not.toMatch(OWNER_COORDINATE);
        for (const secret of secrets) expect(text, role).not.toContain(secret);
      }
    });

    test("sends the owner no other player's coordinates or e-mail address", () => {
      const { text } = replies.find(({ role }) => role === 'owner');
      expect(text).not.toMatch(NEIGHBOUR_COORDINATE);
      expect(text.replaceAll(owner.email, '')).not.toContain('@example.com');
    });
  });
}

test('the table in support/routes lists exactly the routes and socket events that the server handles', () => {
  expect(routeNames.toSorted()).toEqual(listRegisteredRoutes(server).toSorted());
});

test("no read route shows a player's name or content once they request deletion", async () => {
  const scenario = await createPopulatedScenario(server);
  expect(await findRoutesShowingOwner('stranger', scenario)).toContain('GET /posts');

  await scenario.owner.delete('/users/me');

  expect(await findRoutesShowingOwner('stranger', scenario)).toEqual([]);
});

describe('reads', () => {
  let scenario: Scenario;
  beforeAll(async () => {
    scenario = await createPopulatedScenario(server);
  });

  test.each(['blocked', 'anonymous'])(
    "no route shows the owner's name or content to the %s role",
    async (role) => {
      expect(await findRoutesShowingOwner(role, scenario)).toEqual([]);
    },
  );

  for (const routeName of READ_ROUTE_NAMES) describeRoute(routeName, () => scenario);
});

describe('writes', () => {
  let baseScenario: Scenario;
  beforeAll(async () => {
    baseScenario = await Scenario.create(server);
  });

  // The other routes change the caller's own account or session, so their actors cannot be reused.
  for (const routeName of writeRouteNames) {
    describeRoute(routeName, () =>
      routeName in COMMUNITY_ROUTES ? baseScenario.replaceOwner() : Scenario.create(server),
    );
  }
});
