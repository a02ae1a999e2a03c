import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Forwards loopback connections to `targetUrl`, so that a test can interrupt them and leave the target running. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'paused' | 'cut' = 'forwarding';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (state === 'paused') source.pause();
  }

  const server = createServer({ noDelay: true }, (downstream) => {
    if (state === 'cut') return downstream.resetAndDestroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port || defaultPort),
      noDelay: true,
    });
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    /** Closes every open connection, and resets each new one. */
    cut() {
      state = 'cut';
      for (const socket of sockets) socket.destroy();
    },
    /** Keeps connections open and forwards nothing. */
    pause() {
      state = 'paused';
      for (const socket of sockets) socket.pause();
    },
    resume() {
      state = 'forwarding';
      for (const socket of sockets) socket.resume();
    },
    waitForConnection: () => once(server, 'connection'),
    async close() {
      this.cut();
      await once(server.close(), 'close');
    },
  };
}
