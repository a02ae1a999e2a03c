import { addVenue } from '../backend/test/support/venues.js';
import { expect, newTown, test } from './support/index.js';
import { dropResponses, UNREACHABLE } from './support/lost-response.js';
import type { Phone } from './support/phone.js';
import { photoFile } from './support/picked-files.js';

const SENT_BEFORE = /^Your earlier try did get through/;

let player;
let phone: Phone;

test.beforeEach(async ({ server, openApp }) => {
  const homePoint = newTown();
  player = await server.player({ homePoint });
  await addVenue(player, homePoint, { name: 'The Rail Bar' });
  phone = await openApp(player, { position: homePoint });
});

async function submitWithLostResponse(buttonLabel: string, path: string) {
  await dropResponses(phone, path);
  await phone.tap(buttonLabel);
  await phone.sees(UNREACHABLE);
  await phone.page.unrouteAll();
}

test('a practice session keeps minutes that were changed before the retry', async () => {
  await phone.tap('Profile', /^Practice room/, 'Log a session');
  await phone.fill({ Minutes: '30' });
  await submitWithLostResponse('Save', '/practice-sessions');

  await phone.fill({ Minutes: '45' });
  await phone.tap('Save');

  await expect.poll(() => player.all('/practice-sessions')).toMatchObject([{ minutes: 45 }]);
});

test('a venue keeps a name that was changed before the retry', async () => {
  await phone.tap('Map', 'Add a place', 'Add venue');
  await phone.fill({ Name: 'Rack Rom' });
  await phone.tap('Club', 'I am there now');
  await phone.sees('Tap the map to move the pin');
  await submitWithLostResponse('Add venue', '/venues');

  await phone.fill({ Name: 'Rack Room' });
  await phone.tap('Add venue');

  const getVenueNames = async () => (await player.all('/venues')).map(({ name }) => name).sort();
  await expect.poll(getVenueNames).toEqual(['Rack Room', 'The Rail Bar']);
});

test.describe('an event', () => {
  test.beforeEach(async () => {
    await phone.tap('Events', 'Create event', 'Venue: Choose a venue', /^The Rail Bar/);
    await phone.fill({ Title: 'Doubles night' });
  });

  test('keeps a title that was changed before the retry', async () => {
    await submitWithLostResponse('Create event', '/events');

    await phone.fill({ Title: 'Singles night' });
    await phone.tap('Create event');

    await expect.poll(() => player.all('/events/hosting')).toMatchObject([{ title: 'Singles night' }]);
  });

  test('series opens after an unchanged retry', async () => {
    await phone.tap('Repeat weekly');
    await submitWithLostResponse('Create event', '/events');

    await phone.tap('Create event');

    await phone.sees('Event created', 'Doubles night');
  });

  test('series reports a change that the retry could not apply', async () => {
    await phone.tap('Repeat weekly');
    await submitWithLostResponse('Create event', '/events');

    await phone.fill({ Title: 'Singles night' });
    await phone.tap('Create event');

    await phone.sees(SENT_BEFORE);
    await phone.checkScreen('event-created-before');
  });
});

test.describe('a post', () => {
  async function addPhoto() {
    await phone.tap('Add photos or a video');
    await phone.pick('Choose from library', await photoFile());
  }

  test.beforeEach(async () => {
    await phone.tap('Write a post');
    await addPhoto();
    await submitWithLostResponse('Post', '/posts');
  });

  test('reports an audience that was changed before the retry', async () => {
    await phone.tap('Show to players nearby', 'Post');

    await phone.sees(SENT_BEFORE);
  });

  test('reports a photo that was replaced before the retry', async () => {
    await phone.tap('Remove photo 1');
    await addPhoto();
    await phone.tap('Post');

    await phone.sees(SENT_BEFORE);
  });
});
