import { newTown } from './places.js';
import type { TestServer } from './test-server.js';
import { addVenue } from './venues.js';

/** Creates a business in a new town, linked to a venue that `localPlayer` added. */
export async function addBusinessAtVenue(server: TestServer, details = {}) {
  const homePoint = newTown();
  const owner = await server.player({ displayName: 'Rosa Marino', homePoint });
  const localPlayer = await server.player({ displayName: 'Li Wen', homePoint });
  const venue = await addVenue(localPlayer, homePoint, {
    name: 'Grand Street Hall',
    address: '412 Grand St',
  });
  const business = await owner.post('/businesses', {
    name: 'Corner Pocket',
    category: 'hall',
    venueId: venue.id,
    ...details,
  });
  return { owner, localPlayer, venue, business, path: `/businesses/${business.id}` };
}
