import type { Post } from '@cuetown/contract';
import { tableLayout } from './pictures.js';
import { LOCALS } from './players.js';
import { chance, clientIdFor, pick, type Town } from './town.js';

interface DemoPost {
  by: string;
  text: string;
  photos?: number;
  business?: string;
  comments?: Record<string, string>;
}

/** Newest first. */
const POSTS: DemoPost[] = [
  {
    by: 'Dana',
    text: 'First break and run of the season. How would you have played the 9?',
    photos: 1,
    comments: { Marcus: 'Two rails, a touch of inside.', Li: 'I would have missed the 8 first.' },
  },
  {
    by: 'Frank',
    business: 'Corner Pocket Hall',
    text: 'New cloth on all the 9 ft tables this week. They are running fast, so go easy.',
  },
  {
    by: 'Maya',
    text: 'Two layouts from last night. Got out on one of them.',
    photos: 2,
    comments: { Dana: 'The second one was a robbery.', Priya: 'Teach me that draw shot!' },
  },
  {
    by: 'Li',
    text: 'A 47 break! My best yet, and I missed a straight red for the fifty.',
    comments: { Imran: 'The fifty is coming. Same time next week?' },
  },
  { by: 'Hugo', text: 'EARN $$$ FROM HOME!!! Message me for the secret that pros do not want you to know.' },
  {
    by: 'Nadia',
    business: 'Straight Stroke Academy',
    text: 'This week’s drill: clear these in order without touching a rail.',
    photos: 1,
  },
  {
    by: 'Priya',
    text: 'Three weeks in, and I finally won a game without my opponent potting the 8 for me.',
    comments: { Maya: 'The first of many.' },
  },
  { by: 'Tomás', text: 'If you have never tried three-cushion, come to Café Carom. No pockets, no excuses.' },
  {
    by: 'Marcus',
    text: 'Our league team is one player short. Steady beats flashy. Find us under Teams: Rail Riders.',
  },
  { by: 'Diego', text: 'Same break, three racks, three different problems.', photos: 3 },
  {
    by: 'Imran',
    business: 'Astoria Snooker Club',
    text: 'Students play for half price before five, all month.',
  },
  {
    by: 'Freya',
    text: 'Visiting New York next month. Who has a snooker table worth crossing town for?',
    comments: { Li: 'Astoria Snooker Club, no contest.' },
  },
  { by: 'Paolo', text: 'Rotation until sunrise again.', photos: 1 },
];

export async function seedPosts(town: Town): Promise<void> {
  for (const { by, text, photos = 0, business, comments = {} } of POSTS) {
    const author = town.as(by);
    const mediaUrls = [];
    for (let number = 0; number < photos; number++)
      mediaUrls.push((await author.upload(await tableLayout(text + number))).url);
    const businessId = business && (await town.idOf('businesses', business));
    const { id } = await author.post<Post>('/posts', {
      clientId: clientIdFor(text),
      text,
      mediaUrls,
      businessId,
    });
    for (const [name, comment] of Object.entries(comments)) {
      await town.as(name).post(`/posts/${id}/comments`, { clientId: clientIdFor(comment), text: comment });
    }
    if (by === 'Hugo')
      await town.as('Dana').post('/reports', {
        targetKind: 'post',
        targetId: id,
        reason: 'spam',
        note: 'Nothing to do with pool.',
      });
    else
      for (const name of pick(text, LOCALS, 3 + chance(text) * 14))
        await town.as(name).put(`/posts/${id}/like`);
  }
}

/** Spreads the posts over the last days, each with its comments ten minutes behind it. */
export async function renewPosts(town: Town): Promise<void> {
  for (const [index, { text, comments = {} }] of POSTS.entries()) {
    const minutes = 25 + 70 * index + 20 * index ** 2;
    const backdate = (table: string, texts: string[], by: number) =>
      town.sql(`UPDATE ${table} SET created_at = now() - make_interval(mins => $2) WHERE text = ANY($1)`, [
        texts,
        by,
      ]);
    await backdate('posts', [text], minutes);
    await backdate('comments', Object.values(comments), minutes - 10);
  }
}
