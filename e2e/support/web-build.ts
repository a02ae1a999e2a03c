import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import express from 'express';
import { EXPO_ENV } from '../../dev/expo.js';

const WEB_BUILD = resolve('mobile/dev/dist');

/** An empty document, in which a test can write the origin's storage before the app starts. */
export const BLANK_PATH = '/blank';

export default function buildForBrowser() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: 'mobile/dev',
    env: { ...process.env, ...EXPO_ENV },
  });
}

export async function serveWebBuild() {
  const site = express()
    .get(BLANK_PATH, (_, response) => response.send('<link rel="icon" href="data:,">'))
    .use(express.static(WEB_BUILD, { dotfiles: 'allow', maxAge: '1h' }))
    .use((_, response) => response.sendFile('index.html', { root: WEB_BUILD }))
    .listen(0, '127.0.0.1');
  await once(site, 'listening');
  const { port } = site.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => site.close() };
}
