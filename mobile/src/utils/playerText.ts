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

/** Returns null once `upForGame.until` has passed, since a cached player can outlive the offer. */
export const getActiveOffer = ({ upForGame }: Pick<PlayerCard, 'upForGame'>): UpForGame | null =>
  upForGame && Date.parse(upForGame.until) > Date.now() ? upForGame : null;

export function describeUntil({ until }: Pick<UpForGame, 'until'>): string {
  const end = DateTime.fromISO(until);
  return i18n.t(end.hasSame(DateTime.now(), 'day') ? 'players.until' : 'players.untilTomorrow', {
    time: formatTime(end),
  });
}

export function describeActiveOffer(player: Pick<PlayerCard, 'upForGame'>): string | null {
  const offer = getActiveOffer(player);
  return offer && dotted(i18n.t('players.offer', { until: describeUntil(offer) }), offer.note);
}
