import { A_CUE, sell, talk } from '../backend/test/support/chat.js';
import { away, expect, newTown, test } from './support/index.js';
import { UNREACHABLE } from './support/lost-response.js';
import { photoFile } from './support/picked-files.js';

const CUE_CARD = new RegExp(`^${A_CUE.title}`);
const LONG_NAME = 'Maximiliana “Bank Shot” Wolfenstein 🎱';

async function uploadPhotos(seller, photoCount: number) {
  const photos = await Promise.all(Array.from({ length: photoCount }, () => seller.upload()));
  return photos.map(({ url }) => url);
}

test('a seller corrects the form errors and publishes a listing', async ({ server, openApp }) => {
  const seller = await server.player({ homePoint: newTown() });
  const phone = await openApp(seller);
  await phone.tap('Market', 'Sell something');
  await phone.fill({ Price: '19.999' });
  await phone.tap('Publish');
  await phone.sees('Enter a title', 'Choose one', /19.999 can be read in two ways/);
  await phone.checkScreen('listing-form');

  await phone.tap('Add a photo');
  await phone.pick('Choose from library', await photoFile(), await photoFile());
  await phone.fill({ Title: 'Carbon break cue', Price: '1.299,50' });
  await phone.field('Category').selectOption('Cues');
  await phone.field('Currency').selectOption('EUR');
  await phone.tap('Like new', 'Publish');

  await phone.sees('Your listing is published', '€1,299.50');
  expect(await seller.all('/listings')).toMatchObject([
    { category: 'cue', condition: 'likeNew', priceMinor: 129950, currency: 'EUR', photos: [{}, {}] },
  ]);
});

test("a listing's draft survives a failed upload and a restart", async ({ server, openApp }) => {
  const seller = await server.player({ homePoint: newTown() });
  const phone = await openApp(seller);
  await phone.tap('Market', 'Sell something', 'Used', 'Add a photo');
  await phone.pick('Choose from library', await photoFile());
  await phone.fill({ Title: 'Carbon break cue', Price: '120' });
  await phone.field('Category').selectOption('Cues');
  await phone.page.route('**/media', (route) => route.abort());
  await phone.tap('Publish');
  await phone.sees(UNREACHABLE);
  await phone.page.unrouteAll();

  await phone.restart();
  await phone.tap('Market', 'Continue draft', 'Publish');

  await phone.sees('Your listing is published');
  expect(await seller.all('/listings')).toMatchObject([{ title: 'Carbon break cue', photos: [{}] }]);
});

test("a seller edits a listing's price and photos", async ({ server, openApp }) => {
  const seller = await server.player({ homePoint: newTown() });
  const photoUrls = await uploadPhotos(seller, 2);
  await sell(seller, { photos: photoUrls });
  const phone = await openApp(seller);

  await phone.tap('Market', CUE_CARD, 'Edit', 'Remove photo 1');
  await phone.fill({ Price: '19,99' });
  await phone.tap('Save');

  await phone.sees('$19.99');
  expect(await seller.all('/listings')).toMatchObject([
    { priceMinor: 1999, photos: [{ url: photoUrls[1] }] },
  ]);
});

test('a listing marked as sold leaves Browse and stays in Mine', async ({ server, openApp }) => {
  const seller = await server.player({ homePoint: newTown() });
  await sell(seller);
  const phone = await openApp(seller);

  await phone.tap('Market', CUE_CARD, 'Mark as sold');
  await phone.sees('Sold');
  await phone.checkScreen('listing-sold');
  await phone.tap('Back');

  await phone.sees('Nothing for sale nearby');
  await phone.tap('Mine');
  await phone.sees(A_CUE.title, 'Sold');
  await phone.checkScreen('market-mine');
});

test('Undo restores a deleted listing', async ({ server, openApp }) => {
  const seller = await server.player({ homePoint: newTown() });
  await sell(seller);
  const phone = await openApp(seller);
  await phone.tap('Market', CUE_CARD, 'Delete listing');
  await phone.confirm('Delete');
  await phone.sees('Nothing for sale nearby');

  await phone.tap('Undo');

  await phone.sees(A_CUE.title);
});

test("acceptance check 8: Message seller opens a conversation that shows the listing's title", async ({
  server,
  openApp,
}) => {
  const homePoint = newTown();
  const seller = await server.player({ displayName: LONG_NAME, homePoint: away(homePoint, 3000) });
  await sell(seller, {
    description: 'Rolls straight, with a new tip.',
    photos: await uploadPhotos(seller, 6),
  });
  const phone = await openApp(await server.player({ homePoint }));
  await phone.tap('Market', CUE_CARD);
  await phone.sees('$249.50', /^3\skm away/, 'Rolls straight, with a new tip.');
  await phone.checkScreen('listing');

  await phone.tap('Message seller');

  await phone.sees('No messages yet', LONG_NAME, A_CUE.title);
  await phone.checkScreen('listing-chat');
});

test('Message seller returns to the thread from which the listing was opened', async ({
  server,
  openApp,
}) => {
  const [seller, buyer] = await server.players(2, { homePoint: newTown() });
  const sellerChat = await talk(seller, buyer, (await sell(seller)).id);
  await sellerChat.say('Still for sale');
  const phone = await openApp(buyer);
  await phone.tap(/^Chats/, /Still for sale/, CUE_CARD);

  await phone.tap('Message seller');
  await expect(phone.control('Chat options')).toBeVisible();
  await phone.tap('Back');

  await expect(phone.control('Market')).toBeVisible();
});

test("a conversation keeps the listing's title after the listing is deleted", async ({ server, openApp }) => {
  const seller = await server.player({ displayName: LONG_NAME });
  const buyer = await server.player();
  const listing = await sell(seller);
  const sellerChat = await talk(seller, buyer, listing.id);
  await sellerChat.say('Sorry, a teammate took it last night at the league match.');
  await seller.delete(`/listings/${listing.id}`);
  const phone = await openApp(buyer);

  await phone.tap(/^Chats/);
  await phone.sees(A_CUE.title);
  await phone.checkScreen('chats');
  await phone.tap(/^Maximiliana/);

  await phone.sees('No longer available', A_CUE.title);
});

test('acceptance check 9: offline, Market shows its cached listings under the banner, after a move and a restart too', async ({
  server,
  openApp,
}) => {
  const position = newTown();
  const seller = await server.player({ homePoint: away(position, 2000) });
  const tableTitle = 'Nine-foot slate tournament table with lights, balls and six house cues 🎱';
  await sell(seller, { photos: await uploadPhotos(seller, 1) });
  await sell(seller, { title: tableTitle, priceMinor: 9_500_000_000, currency: 'IDR', status: 'reserved' });
  await sell(seller, { title: 'Chalk', priceMinor: 0 });
  const phone = await openApp(await server.player(), { position });
  await phone.tap('Market');
  await expect.poll(phone.stored).toContain(A_CUE.title);

  const { lat, lon } = away(position, 100);
  await phone.page.context().setGeolocation({ latitude: lat, longitude: lon });
  await phone.setOffline(true);
  await phone.restart();
  await phone.tap('Market');

  await phone.sees('Offline', A_CUE.title, tableTitle, 'Chalk');
  await expect(phone.control('Create listing')).toBeDisabled();
  await phone.checkScreen('market-offline');
  await phone.tap(CUE_CARD);
  await expect(phone.control('Message seller')).toBeDisabled();
});
