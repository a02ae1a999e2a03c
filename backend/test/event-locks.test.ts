import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { addEvent, hostedEvent, noticeKindsOf } from './support/events.js';
import { serverForFile } from './support/index.js';

const server = serverForFile();

const LOCK_EVENT = 'SELECT FROM events WHERE id = $1 FOR NO KEY UPDATE';
const LOCK_WAITERS = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

const waitForBlockedQuery = () =>
  expect.poll(() => server.sql(LOCK_WAITERS), { timeout: 20_000 }).not.toEqual([]);

/**
 * Locks two events in id order, as an account deletion does, and calls `sendRequest` between the two locks.
 * Throws if the request takes the second lock while it waits for the first, which would be a deadlock.
 */
async function sendBetweenLocks([firstEvent, secondEvent], sendRequest): Promise<number> {
  let status;
  await server.app.get(DataSource).transaction(async (transaction) => {
    await transaction.query(LOCK_EVENT, [firstEvent.id]);
    status = sendRequest();
    await waitForBlockedQuery();
    await transaction.query(`${LOCK_EVENT} NOWAIT`, [secondEvent.id]);
  });
  return status;
}

const sortById = (events) => events.toSorted((left, right) => (left.id < right.id ? -1 : 1));

test("a block between two organisers who joined each other's events locks them in id order", async () => {
  const { host, players, venue, event } = await hostedEvent(server, 1);
  const [otherHost] = players;
  const otherEvent = await addEvent(otherHost, venue);
  await otherHost.post(`/events/${event.id}/join`);
  await host.post(`/events/${otherEvent.id}/join`);
  const [blocker, blocked] = event.id < otherEvent.id ? [host, otherHost] : [otherHost, host];
  const sendBlock = () => blocker.status('POST', '/blocks', { userId: blocked.id });
  expect(await sendBetweenLocks(sortById([event, otherEvent]), sendBlock)).toBe(201);
});

test('cancelling a series locks its dates in id order', async () => {
  const { host } = await hostedEvent(server, 0, { repeatWeeks: 26 });
  const dates = await host.all('/events/hosting');
  // Ids are random, so some date is followed by one with a lower id.
  const index = dates.findIndex((date, dateIndex) => date.id > dates[dateIndex + 1].id);
  const sendCancel = () =>
    host.status('POST', `/events/${dates[index].id}/cancel`, { scope: 'fromThisDate' });
  expect(await sendBetweenLocks([dates[index + 1], dates[index]], sendCancel)).toBe(200);
});

test('a transaction that fails with deadlock_detected is retried, and takes effect once', async () => {
  const { host, players, path } = await hostedEvent(server, 1);
  const [participant] = players;
  await participant.post(`${path}/join`);
  // A rollback does not reset a sequence, so only the first attempt fails.
  await server.sql(`
    CREATE SEQUENCE attempts;
    CREATE FUNCTION fail_first_attempt() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN IF nextval('attempts') = 1 THEN RAISE deadlock_detected; END IF; RETURN NEW; END $$;
    CREATE TRIGGER fail_first_attempt AFTER INSERT ON notices FOR EACH ROW EXECUTE FUNCTION fail_first_attempt()`);
  await host.post(`${path}/cancel`);
  expect(await noticeKindsOf(participant)).toEqual(['eventCancelled']);
});
