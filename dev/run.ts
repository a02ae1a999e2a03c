import concurrently from 'concurrently';
import { escapeIdentifier } from 'pg';
import { administer, databaseName, findDatabase } from './database.js';
import { refreshDemo } from './demo/index.js';
import { DEMO_PASSWORD, emailOf } from './demo/logins.js';
import { EXPO_ENV } from './expo.js';
import { freePort, untilAnswering } from './ports.js';
import { addresses, lanHost, ports, serverEnvironment } from './settings.js';

const HOUR_MS = 3_600_000;

async function assertPortsFree(): Promise<void> {
  for (const [setting, port] of Object.entries(ports)) {
    for (const host of ['0.0.0.0', '127.0.0.1', 'localhost']) {
      await freePort(Number(port), host).catch(() => {
        throw new Error(`Port ${port} is taken: stop what uses it, or set ${setting} to another port.`);
      });
    }
  }
}

async function ensureDatabase(): Promise<string> {
  const url = await findDatabase();
  const [exists] = await administer(url, 'SELECT FROM pg_database WHERE datname = $1', [databaseName(url)]);
  if (!exists)
    await administer(
      url,
      `CREATE DATABASE ${escapeIdentifier(databaseName(url))} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  return url;
}

function startProcesses(serverEnv: Record<string, string>) {
  const appEnv = {
    ...EXPO_ENV,
    CI: 'false',
    EXPO_PUBLIC_API_URL: addresses.api,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
  };
  return concurrently(
    [
      { name: 'build', command: 'tsc -b backend --watch --preserveWatchOutput' },
      {
        name: 'api',
        command: 'node --enable-source-maps --watch --watch-preserve-output backend/dist/main.js',
        env: serverEnv,
      },
      {
        name: 'mail',
        command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.SMTP_PORT} --web-ip 127.0.0.1 --web ${ports.INBOX_PORT}`,
      },
      {
        name: 'app',
        command: `expo start --port ${ports.APP_PORT} ${lanHost ? '--lan' : '--localhost'}`,
        cwd: 'mobile/dev',
        env: appEnv,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  ).result;
}

async function announce(): Promise<void> {
  for (const url of [`${addresses.api}/ping`, addresses.inbox, addresses.app]) await untilAnswering(url);
  console.log(`
Cuetown is running. Ctrl-C stops it.

  App          ${addresses.app}
  On a phone   ${lanHost ? addresses.phone : "set DEV_HOST to this computer's network address"}
  Mail inbox   ${addresses.inbox}
  API          ${addresses.api} (docs at /docs, moderators at /moderation)
  Sign in as   ${emailOf('Maya Reyes')}, password "${DEMO_PASSWORD}"; the other logins are in dev/README.md
`);
}

try {
  await assertPortsFree();
  const serverEnv = serverEnvironment(await ensureDatabase());
  console.log('Preparing the database and the demo town…');
  await refreshDemo(serverEnv);
  setInterval(() => void refreshDemo(serverEnv).catch(console.error), HOUR_MS);
  void announce();
  process.exit(
    await startProcesses(serverEnv).then(
      () => 0,
      () => 1,
    ),
  );
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
