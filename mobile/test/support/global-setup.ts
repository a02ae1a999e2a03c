import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve } from 'node:path';

let serverProcess: ChildProcess | undefined;

function startDemoServer(): Promise<string> {
  serverProcess = fork('mobile/test/support/demo-server.mts', {
    cwd: resolve(__dirname, '../../..'),
    execArgv: ['--import', 'tsx/esm'],
  });
  return new Promise((resolveUrl, reject) => {
    serverProcess.once('message', resolveUrl);
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`demo-server.mts exited with code ${exitCode}.`)),
    );
  });
}

async function stopDemoServer(): Promise<void> {
  if (!serverProcess?.connected) return;
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}

/**
 * Answers each connection to `DEMO_LAUNCHER_PORT` with the URL of one server that holds the demo data. Seeding is slow,
 * so the first connection starts that server, and a run that needs none does not wait for it.
 */
export default async function startLauncher() {
  let pendingUrl: Promise<string> | undefined;
  const launcher = createServer((socket) => {
    pendingUrl ??= startDemoServer();
    pendingUrl.then(
      (url) => socket.end(url),
      () => socket.resetAndDestroy(),
    );
  });
  await once(launcher.listen(0, '127.0.0.1'), 'listening');
  process.env.DEMO_LAUNCHER_PORT = String(launcher.address().port);
  globalThis.stopLauncher = async () => {
    launcher.close();
    await stopDemoServer();
  };
}
