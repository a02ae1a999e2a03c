import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

/** Listens on the port, or on any if none is given, and lets it go again. It fails if the port is taken. */
export async function freePort(port = 0, host = '127.0.0.1'): Promise<number> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

export async function untilAnswering(url: string): Promise<void> {
  const signal = AbortSignal.timeout(300_000);
  while (!(await fetch(url).catch(() => undefined))) await pause(100, undefined, { signal });
}
