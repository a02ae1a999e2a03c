import { DateTime } from 'luxon';
import { chance, clientIdFor, pick, type Town } from './town.js';

const DRILLS = ['Long straight stop shots', 'The L drill', 'Playing the ghost, race to 5', 'Spot shots'];

/** Keeps three weeks of Maya's log filled. */
export async function renewPractice(town: Town): Promise<void> {
  for (let days = 0; days < 21; days++) {
    const day = DateTime.now().minus({ days });
    if (![1, 3, 6].includes(day.weekday)) continue;
    const date = day.toISODate();
    await town.as('Maya').post('/practice-sessions', {
      clientId: clientIdFor(`practice ${date}`),
      date,
      gameType: 'nineBall',
      minutes: 30 + 15 * Math.floor(chance(date) * 4),
      drillNote: pick(date, DRILLS, 1).join(),
      attempts: 50,
      potted: 30 + Math.floor(chance(`${date}potted`) * 16),
    });
  }
}
