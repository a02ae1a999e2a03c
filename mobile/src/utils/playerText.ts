import { WEEKDAYS, type PlayerCard, type UpForGame, type Weekday } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { i18n } from '../i18n';
import { dotted, formatTime } from './format';

function describeDays(playDays: Weekday[]): string | undefined {
  const days = WEEKDAYS.filter((day) => playDays.includes(day));
  if (days.length === 0) return undefined;
  if (days.length === WEEKDAYS.length) return i18n.t('players.playsDaily');
  if (days.join() === 'sat,sun') return i18n.t('players.playsWeekends');
  return i18n.t('players.plays', { days: days.map((day) => i18n.t(`common.weekdays.${day}`)).join(', ') });
}

export const describeLevel = ({
  skill,
  rating,
  playDays,
}: Pick<PlayerCard, 'skill' | 'rating' | 'playDays'>): string =>
  dotted(i18n.t(`common.skills.${skill}`), rating, describeDays(playDays));

export function describeUntil({ until }: UpForGame): string {
  const end = DateTime.fromISO(until);
  return i18n.t(end.hasSame(DateTime.now(), 'day') ? 'players.until' : 'players.untilTomorrow', {
    time: formatTime(end),
  });
}

export const describeOffer = (offer: UpForGame): string =>
  i18n.t('players.offer', { until: describeUntil(offer) });
