import { sell, talk } from '../backend/test/support/chat.js';
import { addEvent } from '../backend/test/support/events.js';
import { addTeam } from '../backend/test/support/teams.js';
import { addVenue } from '../backend/test/support/venues.js';
import { expect, newTown, test } from './support/index.js';

/** By target kind: creates the target, and returns the start `path` and the `controls` that open its report form. */
const TARGET_FACTORIES = {
  user: ({ author }) => ({ id: author.id, path: `/players/${author.id}`, controls: ['Report'] }),
  async post({ author }) {
    const { id } = await author.post('/posts', { text: 'Buy my cues' });
    return { id, controls: ['Post options', 'Report'] };
  },
  async comment({ author, reporter }) {
    const post = await reporter.post('/posts', { text: 'Break and run' });
    const { id } = await author.post(`/posts/${post.id}/comments`, { text: 'Buy my cues' });
    return { id, controls: ['Break and run', /^Options for the comment/, 'Report'] };
  },
  async listing({ author }) {
    const { id } = await sell(author, { title: 'Cheap cue' });
    return { id, controls: ['Market', /^Cheap cue/, 'Report'] };
  },
  async event({ author, homePoint }) {
    const { id } = await addEvent(author, await addVenue(author, homePoint));
    return { id, path: `/events/${id}`, controls: ['More', 'Report'] };
  },
  async message({ author, reporter }) {
    const chat = await talk(author, reporter);
    const { message } = await chat.say('Buy my cues');
    chat.socket.close();
    return { id: message.id, controls: [/^Chats/, /Buy my cues/, /: Buy my cues/, 'Report'] };
  },
  async venue({ author, homePoint }) {
    const { id } = await addVenue(author, homePoint);
    return { id, path: `/venues/${id}`, controls: ['Report wrong details or a closure'] };
  },
  async team({ author, reporter }) {
    const { id, name } = await addTeam(author, [reporter]);
    return { id, controls: ['Profile', /^My teams/, new RegExp(`^${name}`), 'More', 'Report'] };
  },
  async business({ author }) {
    const { id } = await author.post('/businesses', { name: 'Cue Outlet', category: 'shop' });
    await author.post('/posts', { text: 'Buy our cues', businessId: id });
    return { id, controls: [/^Cue Outlet/, 'More', 'Report'] };
  },
};

for (const [targetKind, createTarget] of Object.entries(TARGET_FACTORIES)) {
  test(`Report works from the screen of a target of kind ${targetKind}`, async ({ server, openApp }) => {
    const homePoint = newTown();
    const [author, reporter] = await server.players(2, { homePoint });
    const { id, path, controls } = await createTarget({ author, reporter, homePoint });
    const phone = await openApp(reporter, { path });

    await phone.tap(...controls, 'Spam', 'Send report');
    await phone.sees('Report sent');
    expect(await server.sql('SELECT * FROM reports WHERE reporter_id = $1', [reporter.id])).toMatchObject([
      { target_kind: targetKind, target_id: id, reason: 'spam' },
    ]);
  });
}

test('a report is sent only once it has a reason, and keeps its note', async ({ server, openApp }) => {
  const [author, reporter] = await server.players(2);
  const note = 'Insults everyone at league night';
  const phone = await openApp(reporter, { path: `/players/${author.id}` });

  await phone.tap('Report');
  await phone.fill({ Note: note });
  await phone.tap('Send report');
  await phone.sees('Choose a reason');
  await phone.checkScreen('report-form');

  await phone.tap('Abuse', 'Send report');
  await phone.sees('Report sent');
  await phone.checkScreen('report-sent');
  expect(await server.sql('SELECT note FROM reports WHERE reporter_id = $1', [reporter.id])).toEqual([
    { note },
  ]);
});
