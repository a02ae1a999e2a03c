import { readSettings } from './config/settings.js';
import { startServer } from './start-server.js';

try {
  const server = await startServer(readSettings(process.env));
  server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Cuetown could not start.\n${message || code}`);
  process.exit(1);
}
