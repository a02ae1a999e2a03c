// Runs as a child process, because Jest cannot load the server. Sends its URL over IPC and stops on disconnect.
import { TestServer } from '../../../backend/test/support/test-server.js';
import { refreshDemo } from '../../../dev/demo/index.js';

const server = await new TestServer().start(undefined, { PLACES_FILE: 'dev/demo/data/places.json' });
process.once('disconnect', () => server.stop());
await refreshDemo(server.env);
process.send(server.url);
