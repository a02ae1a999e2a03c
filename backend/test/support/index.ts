import { afterAll, beforeAll, inject } from 'vitest';
import { TestServer } from './test-server.js';

export { Client, plainPhoto } from './client.js';
export { away, NEW_YORK, newTown } from './places.js';
export { newAddress } from './test-server.js';

/** One server for the calling test file. */
export function serverForFile(env = {}): TestServer {
  const server = new TestServer();
  beforeAll(async () => void (await server.start(inject('templateUrl'), env)));
  afterAll(() => server.stop());
  return server;
}

export const idsOf = (items) => items.map(({ id }) => id);
