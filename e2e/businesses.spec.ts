import { addBusinessAtVenue } from '../backend/test/support/businesses.js';
import { addVenue } from '../backend/test/support/venues.js';
import { expect, newTown, test } from './support/index.js';

const CONTACT_NOTE = 'Call 555-0142 to book a table.';
const BUSINESS_BADGE = /^Corner Pocket · Business/;

async function openOwnBusiness(openApp, owner) {
  const phone = await openApp(owner);
  await phone.tap('Profile', /^My business/, /^Corner Pocket/);
  return phone;
}

test('an owner creates a business with a linked venue', async ({ server, openApp }) => {
  const homePoint = newTown();
  const owner = await server.player({ displayName: 'Rosa Marino', homePoint });
  await addVenue(owner, homePoint, { name: 'Grand Street Hall', address: '412 Grand St' });
  const phone = await openApp(owner);

  await phone.tap('Profile', /^My business/, 'Create a business');
  await phone.fill({ 'Business name': 'Corner Pocket', 'Contact note': CONTACT_NOTE });
  await phone.field('Category').selectOption('Pool hall');
  await phone.checkScreen('business-form');
  await phone.tap(/^Linked venue/, /^Grand Street Hall/, 'Create business');
  await phone.sees('No updates yet', 'Corner Pocket', 'Pool hall', '412 Grand St', CONTACT_NOTE);
});

test("an edit shows in the owner's list of businesses", async ({ server, openApp }) => {
  const { owner } = await addBusinessAtVenue(server);
  const phone = await openOwnBusiness(openApp, owner);

  await phone.tap('More', 'Edit');
  await phone.fill({ 'Business name': 'Side Pocket' });
  await phone.tap('Save');
  await phone.sees('Side Pocket');
  await phone.tap('Back');
  await phone.sees('My business', 'Side Pocket');
  await phone.checkScreen('business-list');
});

test("an update reaches a local player's feed, where its badge opens the business", async ({
  server,
  openApp,
}) => {
  const { owner, localPlayer } = await addBusinessAtVenue(server, { contactNote: CONTACT_NOTE });
  const updateText = 'New cloth on all the 9 ft tables this week.';
  const ownerPhone = await openOwnBusiness(openApp, owner);
  await ownerPhone.tap('Post an update');
  await ownerPhone.fill({ 'Your post': updateText });
  await ownerPhone.tap('Post');
  await ownerPhone.sees(CONTACT_NOTE, updateText);

  const localPhone = await openApp(localPlayer);
  await localPhone.tap(BUSINESS_BADGE);
  await localPhone.sees(CONTACT_NOTE, updateText);
  await localPhone.lacks('Post an update');
  await localPhone.checkScreen('business-profile');
});

test('an event created from a business carries a badge that opens it', async ({ server, openApp }) => {
  const description = 'Twelve tables, a bar and a weekly league. '.repeat(40);
  const { owner } = await addBusinessAtVenue(server, { contactNote: CONTACT_NOTE, description });
  const phone = await openOwnBusiness(openApp, owner);

  await phone.tap('Create event');
  await phone.fill({ Title: 'Friday doubles' });
  await phone.tap('Create event', BUSINESS_BADGE);
  await phone.sees(CONTACT_NOTE);
  await phone.tap('Events');
  await expect(phone.text('Friday doubles')).toBeInViewport();
});

test("a venue's card on the map links to its business", async ({ server, openApp }) => {
  const { localPlayer } = await addBusinessAtVenue(server, { contactNote: CONTACT_NOTE });
  const phone = await openApp(localPlayer);

  await phone.tap('Map', /^Grand Street Hall/, 'Corner Pocket, Business');
  await phone.sees(CONTACT_NOTE);
});

test('an owner deletes a business', async ({ server, openApp }) => {
  const { owner, path } = await addBusinessAtVenue(server);
  const phone = await openOwnBusiness(openApp, owner);

  await phone.tap('More', 'Delete');
  await phone.sees(/Its upcoming events are cancelled/);
  await phone.confirm('Delete');
  await phone.sees('Business deleted', 'No business yet');
  expect(await owner.status('GET', path)).toBe(404);
});
