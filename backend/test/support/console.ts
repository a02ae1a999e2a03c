import { hashPassword } from '../../dist/auth/passwords.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'chalk every shot';
let passwordHash: Promise<string>;

/** A player who can sign in with `PASSWORD`. */
export async function playerWithPassword(server: TestServer, { isModerator = false, ...profile } = {}) {
  const player = await server.player(profile);
  await server.sql('UPDATE accounts SET password_hash = $2, is_moderator = $3 WHERE id = $1', [
    player.id,
    await (passwordHash ??= hashPassword(PASSWORD)),
    isModerator,
  ]);
  return player;
}

/** The console in one browser, which keeps its cookies and the last page's form token. Paths start after `/moderation`. */
export class ConsoleTab {
  cookies: Record<string, string> = {};
  csrf = '';

  constructor(readonly url: string) {}

  async call(method: string, path: string, body?: URLSearchParams, headers = {}) {
    const cookie = Object.entries(this.cookies).map((pair) => pair.join('='));
    const response = await fetch(`${this.url}/moderation${path}`, {
      method,
      body,
      headers: { cookie: cookie.join('; '), ...headers },
      redirect: 'manual',
    });
    const setCookies = response.headers.getSetCookie();
    Object.assign(this.cookies, Object.fromEntries(setCookies.map((line) => line.split(/[=;]/))));
    const bytes = Buffer.from(await response.arrayBuffer());
    const html = bytes.toString();
    this.csrf = /name="csrf" value="(.+?)"/.exec(html)?.[1] ?? this.csrf;
    const text = html.replace(/^[^]*<main>|<[^>]+>/g, '').replace(/\s+/g, ' ');
    return {
      status: response.status,
      location: response.headers.get('location'),
      setCookies,
      bytes,
      html,
      text,
    };
  }

  open = (path = '') => this.call('GET', path);

  submit = (path: string, fields = {}) =>
    this.call('POST', path, new URLSearchParams({ csrf: this.csrf, ...fields }));

  async signIn(email: string, password = PASSWORD) {
    await this.open('/sign-in');
    const reply = await this.submit('/sign-in', { email, password });
    await this.open();
    return reply;
  }

  decide = (report, decision: string) => this.submit(`/reports/${report.id}`, { decision });
}

/** Returns the path, after `/moderation`, of the link or single-button form that has this `label`. */
export function getControlPath({ html }: { html: string }, label: string): string {
  const link = new RegExp(`href="/moderation([^"]*)">${label}<`);
  const form = new RegExp(`action="/moderation([^"]*)"><input[^>]*>\\s*<button[^>]*>${label}<`);
  return (link.exec(html) ?? form.exec(html))[1];
}

/** A new moderator, signed in to the console. `app` is the same account on a phone. */
export async function openConsole(server: TestServer, displayName = 'Mo Derator') {
  const app = await playerWithPassword(server, { isModerator: true, displayName });
  const tab = Object.assign(new ConsoleTab(server.url), { app });
  await tab.signIn(app.email);
  return tab;
}

export const report = (reporter, targetKind: string, { id }, more = {}) =>
  reporter.post('/reports', { targetKind, targetId: id, reason: 'abuse', ...more });
