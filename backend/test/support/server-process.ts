import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
const FAST_HASH_URL = new URL('./fast-password-hash.js', import.meta.url).href;

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Runs the built server as a child process on a free port, at the most verbose log level. */
export async function spawnServer(env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', FAST_HASH_URL, MAIN_PATH], {
    env: { ...env, PORT: '0', LOG_LEVEL: 'debug', DATABASE_POOL_SIZE: '4', NODE_ENV: 'production' },
  });
  const exitCode = once(child, 'close').then(([code]) => code);

  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        const listeningUrl = /listens at (http[^"]+)/.exec(line)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    exitCode.then((code) =>
      reject(new Error(`The server exited with code ${code}:\n${logLines.join('\n')}`)),
    );
  });

  return {
    url,
    /** Every line of stdout and stderr so far. */
    logLines,
    /** Sends `signal`, and resolves to the exit code, which is `null` if the signal ended the process. */
    kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
      child.kill(signal);
      return exitCode;
    },
  };
}
