import type { Client } from '../client.js';
import type { TestServer } from '../test-server.js';
import type { AccessPolicy } from './access-policies.js';
import { Scenario } from './scenario.js';

/** A row of the route table: who may use the route, and how to build a valid request. */
export interface Route {
  access: AccessPolicy;
  /** The name of a scenario fixture for each path parameter, in path order. */
  params?: string[];
  query?: Record<string, unknown>;
  body?: (scenario: Scenario, actor: Client) => unknown;
}

/** Keys are `METHOD /path`, or `SOCKET event`. */
export type RouteTable = Record<string, Route>;

export interface RouteRequest {
  params: string[];
  query: Record<string, unknown>;
  body?: unknown;
}

export async function buildRequest(route: Route, scenario: Scenario, actor: Client): Promise<RouteRequest> {
  return {
    params: await Promise.all((route.params ?? []).map((fixtureName) => scenario.get(fixtureName))),
    query: route.query ?? {},
    body: await route.body?.(scenario, actor),
  };
}

/** A request that succeeds, and the actor to send it as, in a new scenario. */
export async function prepareValidRequest(server: TestServer, route: Route) {
  const scenario = await Scenario.create(server);
  const role = ['owner', 'stranger', 'moderator'].find((candidate) => route.access[candidate] === 'ok');
  const actor = await scenario.get(role);
  return { actor, request: await buildRequest(route, scenario, actor) };
}
