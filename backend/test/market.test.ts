import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ListingsData } from '../dist/listings/listings.data.js';
import { ReportableListings } from '../dist/listings/reportable-listings.js';
import { A_CUE, sell } from './support/chat.js';
import { away, idsOf, newTown, serverForFile } from './support/index.js';

const server = serverForFile();

const neighbours = (count: number) => server.players(count, { homePoint: newTown() });
const browsed = async (viewer, query = {}) => idsOf(await viewer.all('/listings', query));

describe('browsing', () => {
  test('goes by category and distance, nearest first, and gives away no coordinates', async () => {
    const town = newTown();
    const buyer = await server.player({ homePoint: town });
    const far = await sell(await server.player({ homePoint: away(town, 8000) }), { category: 'table' });
    const near = await sell(await server.player({ homePoint: away(town, 3000) }));

    const listed = await buyer.all('/listings', { limit: 1 });
    expect(listed).toMatchObject([
      { ...A_CUE, id: near.id, status: 'active', distanceKm: 3 },
      { id: far.id, distanceKm: 8 },
    ]);
    expect(JSON.stringify([listed, await buyer.get(`/listings/${near.id}`)])).not.toMatch(
      /"(lat|lon|point|spot)"/,
    );
    expect(await browsed(buyer, { category: 'table' })).toEqual([far.id]);
    expect(await browsed(buyer, { ...away(town, 12_000), radiusKm: 5 })).toEqual([far.id]);
    expect(await buyer.get('/listings', { category: 'table', radiusKm: 5 })).toMatchObject({
      items: [],
      widerRadiusKm: 10,
    });
  });

  test('sold and removed listings leave browse, and stay in my listings', async () => {
    const [seller, buyer] = await neighbours(2);
    const { id } = await sell(seller);
    const seen = {};
    for (const status of ['reserved', 'sold', 'removed']) {
      await seller.patch(`/listings/${id}`, { status });
      seen[status] = [await browsed(buyer), await buyer.status('GET', `/listings/${id}`)];
      expect(await seller.all('/listings/mine')).toMatchObject([{ id, status }]);
    }
    expect(seen).toEqual({ reserved: [[id], 200], sold: [[], 200], removed: [[], 404] });
  });

  test('a block either way, or the deletion of its account, hides a listing', async () => {
    const [buyer, ...sellers] = await neighbours(4);
    const listings = await Promise.all(sellers.map((seller) => sell(seller)));
    await buyer.post('/blocks', { userId: sellers[0].id });
    await sellers[1].post('/blocks', { userId: buyer.id });
    await server.setStatus(sellers[2], 'deleting');
    expect(await browsed(buyer)).toEqual([]);
    for (const { id } of listings) expect(await buyer.status('GET', `/listings/${id}`)).toBe(404);
  });

  test("listings follow their seller's home area, onto the coarse grid too", async () => {
    const [seller, buyer] = await neighbours(2);
    const { id } = await sell(seller);
    const elsewhere = newTown();
    await seller.patch('/users/me', { homePoint: elsewhere });
    expect([await browsed(buyer), await browsed(buyer, elsewhere)]).toEqual([[], [id]]);

    await seller.patch('/users/me', { discoverable: false });
    expect(await server.sql('SELECT lat, lon FROM listings WHERE id = $1', [id])).toEqual(
      await server.sql('SELECT lat, lon FROM users WHERE id = $1', [seller.id]),
    );
  });
});

describe('selling', () => {
  test.each([
    ['title', 'ab'],
    ['title', '🎱'.repeat(81)],
    ['priceMinor', -1],
    ['priceMinor', 19.99],
    ['priceMinor', 1e15],
    ['currency', 'ZZZ'],
    ['condition', 'mint'],
    ['photos', [...'1234567']],
    ['photos', [null]],
    ['photos', [{ kind: 'photo' }]],
    ['photos', ['https://example.com/cue.jpg']],
  ])('a bad %s is refused beside its field, and nothing is saved', async (field, value) => {
    const seller = await server.player();
    await expect(sell(seller, { [field]: value })).rejects.toMatchObject({
      statusCode: 400,
      fields: { [field]: expect.any(String) },
    });
    expect(await seller.all('/listings/mine')).toEqual([]);
  });

  test('a price can be nothing, or more than 32 bits hold', async () => {
    const seller = await server.player();
    for (const priceMinor of [0, 9_500_000_000])
      expect(await sell(seller, { priceMinor, currency: ' idr' })).toMatchObject({
        priceMinor,
        currency: 'IDR',
      });
  });

  test('a retry creates nothing twice, and an edit replaces photos', async () => {
    const seller = await server.player();
    const [one, two, three] = await Promise.all([seller.upload(), seller.upload(), seller.upload()]);
    const fields = { clientId: randomUUID(), photos: [one.url, two.url] };
    const [{ id }] = await Promise.all([sell(seller, fields), sell(seller, fields)]);
    expect(await seller.all('/listings/mine')).toMatchObject([
      { photos: [one, two], thumbnailUrl: one.thumbnailUrl },
    ]);

    await seller.patch(`/listings/${id}`, { photos: [three.url, two.url] });
    expect(await seller.patch(`/listings/${id}`, {})).toMatchObject({ ...A_CUE, photos: [three, two] });
    expect(await seller.status('GET', one.url)).toBe(404);
  });

  test('photos accepts the replies of POST /media as well as their URLs', async () => {
    const seller = await server.player();
    const photo = await seller.upload();
    expect((await sell(seller, { photos: [photo] })).photos).toEqual([photo]);
  });

  test('only the seller edits, deletes or restores', async () => {
    const [seller, other] = await neighbours(2);
    const path = `/listings/${(await sell(seller)).id}`;
    expect([
      await other.status('PATCH', path, { priceMinor: 1 }),
      await other.status('DELETE', path),
    ]).toEqual([403, 403]);
    expect(await other.get(path)).toMatchObject(A_CUE);
    await seller.delete(path);
    expect(await other.status('POST', `${path}/restore`)).toBe(404);
  });

  test('a deletion hides it with its photos, can be undone for a while, and is then erased', async () => {
    const [seller, buyer] = await neighbours(2);
    const { url } = await seller.upload();
    const { id } = await sell(seller, { photos: [url] });
    const path = `/listings/${id}`;
    const seen = async () => [
      await browsed(buyer),
      await seller.status('GET', path),
      await buyer.status('GET', url),
    ];

    await seller.delete(path);
    expect(await seen()).toEqual([[], 404, 404]);
    await seller.post(`${path}/restore`);
    expect(await seen()).toEqual([[id], 200, 200]);

    await seller.delete(path);
    await server.sql(`UPDATE listings SET deleted_at = now() - interval '11 minutes' WHERE id = $1`, [id]);
    await expect(seller.post(`${path}/restore`)).rejects.toMatchObject({ code: 'undo_expired' });
    await server.sweep();
    expect(await server.sql('SELECT FROM listings WHERE id = $1', [id])).toEqual([]);
  });

  test("a report copies it, and a moderator's removal cannot be undone", async () => {
    const [seller, buyer] = await neighbours(2);
    const { id } = await sell(seller);
    const reportable = server.app.get(ReportableListings);
    expect(await reportable.evidence(id)).toMatchObject({
      authorId: seller.id,
      text: `${A_CUE.title}\n249.50 USD`,
    });
    await reportable.takeDown(id);
    expect([await seller.status('POST', `/listings/${id}/restore`), await browsed(buyer)]).toEqual([404, []]);
  });

  test("listings are in their seller's archive, and go with the account", async () => {
    const seller = await server.player();
    await sell(seller, { photos: [(await seller.upload()).url] });
    const data = server.app.get(ListingsData);
    expect(await data.export(seller.id)).toMatchObject({
      listings: [{ ...A_CUE, photos: [expect.stringMatching(/^media\//)] }],
    });
    await data.erase(seller.id, 10);
    expect(await seller.all('/listings/mine')).toEqual([]);
  });
});

test('a listing cannot be reported while its account is being deleted', async () => {
  const [seller, reporter] = await server.players(2);
  const { id } = await sell(seller);
  await seller.delete('/users/me');
  const report = { targetKind: 'listing', targetId: id, reason: 'scam' };
  expect(await reporter.status('POST', '/reports', report)).toBe(404);
});
