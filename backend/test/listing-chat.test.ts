import { expect, test } from 'vitest';
import { A_CUE, sell, talk } from './support/chat.js';
import { serverForFile } from './support/index.js';

const server = serverForFile();

async function createListingChat() {
  const [buyer, seller] = await server.players(2);
  const listing = await sell(seller);
  const buyerChat = await talk(buyer, seller, listing.id);
  const getUpdatedIds = () => buyerChat.heard('conversation:update').map(({ id }) => id);
  return {
    buyer,
    seller,
    listingPath: `/listings/${listing.id}`,
    conversationId: buyerChat.id,
    getUpdatedIds,
  };
}

test('editing a listing emits conversation:update to the buyer', async () => {
  const { seller, listingPath, conversationId, getUpdatedIds } = await createListingChat();

  await seller.patch(listingPath, { status: 'reserved' });

  await expect.poll(getUpdatedIds).toEqual([conversationId]);
});

test('deleting a listing and undoing it each emit conversation:update to the buyer', async () => {
  const { seller, listingPath, conversationId, getUpdatedIds } = await createListingChat();

  await seller.delete(listingPath);
  await seller.post(`${listingPath}/restore`);

  await expect.poll(getUpdatedIds).toEqual([conversationId, conversationId]);
});

test('a blocked buyer receives no event when the listing changes', async () => {
  const { buyer, seller, listingPath, getUpdatedIds } = await createListingChat();
  await seller.post('/blocks', { userId: buyer.id });

  await seller.patch(listingPath, { status: 'reserved' });

  // Events arrive in order, so one about the listing would precede this message's.
  const otherChat = await talk(await server.player(), buyer);
  await otherChat.say('Hello');
  await expect.poll(getUpdatedIds).toEqual([otherChat.id]);
});

test("a conversation keeps a deleted listing's latest title", async () => {
  const { buyer, seller, listingPath, conversationId } = await createListingChat();

  await seller.patch(listingPath, { title: 'Ash cue' });
  await seller.delete(listingPath);

  expect(await buyer.get(`/conversations/${conversationId}`)).toMatchObject({ listingTitle: 'Ash cue' });
});

test('a conversation does not show a title that was set while the listing was removed', async () => {
  const { buyer, seller, listingPath, conversationId } = await createListingChat();

  await seller.patch(listingPath, { title: 'Ash cue', status: 'removed' });

  expect(await buyer.get(`/conversations/${conversationId}`)).toMatchObject({ listingTitle: A_CUE.title });
});

test('a conversation does not show a title that was set after a block', async () => {
  const { buyer, seller, listingPath, conversationId } = await createListingChat();
  await seller.post('/blocks', { userId: buyer.id });

  await seller.patch(listingPath, { title: 'Ash cue' });

  expect(await buyer.get(`/conversations/${conversationId}`)).toMatchObject({ listingTitle: A_CUE.title });
});

test('a conversation keeps a title that an unblock made visible', async () => {
  const { buyer, seller, listingPath, conversationId } = await createListingChat();
  await seller.post('/blocks', { userId: buyer.id });
  await seller.patch(listingPath, { title: 'Ash cue' });
  await seller.delete(`/blocks/${buyer.id}`);

  await seller.delete(listingPath);

  expect(await buyer.get(`/conversations/${conversationId}`)).toMatchObject({ listingTitle: 'Ash cue' });
});
