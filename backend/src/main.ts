import { Sweeps } from './common/sweeps.service.js';
import { readSettings } from './config/settings.js';
import { startServer } from './start-server.js';

try {
  const server = await startServer(readSettings(process.env));
  server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  // Resumes housekeeping that the previous process left unfinished, without waiting for the first interval.
  void server.get(Sweeps).run();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Cuetown could not start.\n${message || code}`);
  process.exit(1);
}
