// A separate server process that runs the account purge once, so that a test can kill it mid-purge.
import { readSettings } from '../../dist/config/settings.js';
import { AccountPurge } from '../../dist/own-data/account-purge.sweep.js';
import { startServer } from '../../dist/start-server.js';

const app = await startServer(readSettings(process.env));
await app.get(AccountPurge).run();
await app.close();
