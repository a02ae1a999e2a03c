import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addBusinessEvent, hostedEvent } from './support/events.js';
import { newTown, serverForFile } from './support/index.js';
import { addVenue } from './support/venues.js';

const FINGERPRINTS = ['AB', 'CD'].map((byte) => Array(32).fill(byte).join(':'));
const APP_STORE_URL = 'https://app-store.test/cuetown';
const PLAY_STORE_URL = 'https://play-store.test/cuetown';

const server = serverForFile({
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(', '),
  APP_STORE_URL,
  PLAY_STORE_URL,
});

async function fetchLinkPage(kind: string, id: string): Promise<string> {
  return String(await server.anonymous.get(`/open/${kind}/${id}`));
}

async function expectSamePageAsUnknownId(kind: string, id: string) {
  const unknownId = randomUUID();
  const expectedPage = (await fetchLinkPage(kind, unknownId)).replace(unknownId, id);
  expect(await fetchLinkPage(kind, id)).toBe(expectedPage);
}

describe("a shared link's web page", () => {
  test.each(['players', 'venues', 'events'])('for %s links to the app and to both stores', async (kind) => {
    const id = randomUUID();

    const page = await fetchLinkPage(kind, id);

    for (const url of [`cuetown://${kind}/${id}`, APP_STORE_URL, PLAY_STORE_URL])
      expect(page).toContain(`href="${url}"`);
  });

  test("shows a venue's name and address as text", async () => {
    const venue = await addVenue(await server.player(), newTown(), {
      name: '"Q" <Club>',
      address: '12 Chalk & Cue Street',
    });

    const page = await fetchLinkPage('venues', venue.id);

    expect(page).toContain('<meta property="og:title" content="&quot;Q&quot; &lt;Club&gt;">');
    expect(page).toContain('<li>12 Chalk &amp; Cue Street</li>');
  });

  test("shows a business's event in the venue's time zone, without the organiser's name", async () => {
    const { host, venue } = await hostedEvent(server, 0);
    const event = await addBusinessEvent(host, venue);

    const page = await fetchLinkPage('events', event.id);

    for (const text of [event.title, '19:00', venue.name, 'Hosted by Corner Pocket'])
      expect(page).toContain(text);
    expect(page).not.toContain(event.organizer.displayName);
  });

  test('reports a cancellation', async () => {
    const { host, venue } = await hostedEvent(server, 0);
    const event = await addBusinessEvent(host, venue);

    await host.post(`/events/${event.id}/cancel`);

    expect(await fetchLinkPage('events', event.id)).toContain('This event was cancelled');
  });

  test('reveals nothing that a block can hide: a player or their own event', async () => {
    const { host, event } = await hostedEvent(server, 0);

    await expectSamePageAsUnknownId('players', host.id);
    await expectSamePageAsUnknownId('events', event.id);
  });

  test.each([
    ['the event', (event) => `/events/${event.id}`],
    ['its business', (event) => `/businesses/${event.businessId}`],
    ["its organiser's account", () => '/users/me'],
  ])("reveals nothing of a business's event after %s is deleted", async (_, getDeletionPath) => {
    const { host, venue } = await hostedEvent(server, 0);
    const event = await addBusinessEvent(host, venue);

    await host.delete(getDeletionPath(event));

    await expectSamePageAsUnknownId('events', event.id);
  });

  test('treats a truncated id as unknown', async () => {
    await expectSamePageAsUnknownId('events', randomUUID().slice(0, 20));
  });

  test('returns 404 for an unknown link kind', async () => {
    expect(await server.anonymous.status('GET', `/open/trophies/${randomUUID()}`)).toBe(404);
  });
});

describe('a path that matches no route', () => {
  const fetchTruncatedLink = (accept: string) => fetch(`${server.url}/open/venues/`, { headers: { accept } });

  test('returns a 404 page to a browser', async () => {
    const response = await fetchTruncatedLink('text/html,*/*;q=0.8');

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('<h1>Page not found</h1>');
  });

  test.each(['application/json', '*/*'])('returns the JSON error for Accept: %s', async (accept) => {
    const response = await fetchTruncatedLink(accept);

    expect(await response.json()).toMatchObject({ statusCode: 404, code: 'not_found' });
  });
});

describe('app association', () => {
  test('the iOS file assigns /open/ URLs to the configured app', async () => {
    expect(await server.anonymous.get('/.well-known/apple-app-site-association')).toEqual({
      applinks: { details: [{ appIDs: ['ABCDE12345.app.cuetown'], components: [{ '/': '/open/*' }] }] },
    });
  });

  test('the Android file lists the package and every certificate fingerprint', async () => {
    expect(await server.anonymous.get('/.well-known/assetlinks.json')).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.cuetown',
          sha256_cert_fingerprints: FINGERPRINTS,
        },
      },
    ]);
  });
});
