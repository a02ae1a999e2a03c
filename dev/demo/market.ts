import { gear } from './pictures.js';
import { clientIdFor, type Town } from './town.js';

const LISTINGS: [
  seller: string,
  title: string,
  category: string,
  condition: string,
  price: number,
  description: string,
  currency?: string,
][] = [
  ['Dana', 'Maple playing cue, 19 oz', 'cue', 'likeNew', 240, 'Rolls straight, with a new medium tip.'],
  ['Eli', 'Hard case for two butts and four shafts', 'case', 'used', 65, 'A few scuffs. Every zip works.'],
  ['Noor', 'Tournament ball set', 'accessory', 'new', 120, 'A present that I have no table for.'],
  ['Owen', '8 ft slate table', 'table', 'used', 1299.5, 'Three-piece slate. You arrange the movers.'],
  ['Maya', 'Jump and break cue', 'cue', 'used', 95, 'Phenolic tip. Try it at Corner Pocket Hall.'],
  ['Li', 'Three-quarter ash snooker cue', 'cue', 'likeNew', 180, '9.5 mm tip, with a short extension.'],
  ['Rosa', 'Leather tube case', 'case', 'likeNew', 85, 'Holds one cue, with a pocket for chalk.'],
  ['Theo', 'Box of odd balls', 'other', 'forParts', 0, 'Free to anyone who collects.'],
  ['Freya', 'One-piece snooker cue', 'cue', 'used', 70, 'Has made more fifties than I have.', 'GBP'],
  ['Ramon', 'Hand-made pool cue', 'cue', 'new', 8500, 'From my own lathe.', 'PHP'],
];

export async function seedMarket(town: Town): Promise<void> {
  for (const [name, title, category, condition, price, description, currency = 'USD'] of LISTINGS) {
    const seller = town.as(name);
    const { url } = await seller.upload(await gear(category, title));
    await seller.post('/listings', {
      clientId: clientIdFor(title),
      title,
      category,
      condition,
      description,
      currency,
      priceMinor: price * 100,
      photos: [url],
    });
  }
}
