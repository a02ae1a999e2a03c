import { newTown } from './places.js';
import type { TestServer } from './test-server.js';

const addHoursToNow = (hours: number) => new Date(Date.now() + hours * 3_600_000);

/** Returns an unused point where it is about noon, so that the local date cannot change during a test. */
export function createNoonTown() {
  return { lat: newTown().lat + 1, lon: (11.5 - new Date().getUTCHours()) * 15 };
}

export async function addPlayerUpForGame(server: TestServer, profile) {
  const player = await server.player(profile);
  await player.put('/users/me/up-for-game', { until: addHoursToNow(2) });
  return player;
}

export const addEventInHours = (organiser, venue, hours: number, title = '9-ball open') =>
  organiser.post('/events', {
    title,
    gameType: 'nineBall',
    venueId: venue.id,
    startsAt: addHoursToNow(hours),
    endsAt: addHoursToNow(hours + 2),
  });
