import type { CreateEventDto, EventDetail } from '@cuetown/contract';
import { i18n } from '../i18n';
import { Failure } from '../utils/failure';
import { eventsService } from './events.service';

const SCALAR_FIELDS = ['title', 'gameType', 'venueId', 'capacity', 'entryNote', 'description'] as const;
const INSTANT_FIELDS = ['startsAt', 'endsAt'] as const;

const matchesRequest = (firstDate: EventDetail, dto: CreateEventDto): boolean =>
  SCALAR_FIELDS.every((field) => firstDate[field] === dto[field]) &&
  INSTANT_FIELDS.every((field) => Date.parse(firstDate[field]) === Date.parse(dto[field])) &&
  firstDate.laterDates + 1 === dto.repeatWeeks;

/** Applies `dto` to the result of a retried creation. A series cannot be edited as a whole, so one that differs throws. */
export async function updateRetriedEvent(event: EventDetail, dto: CreateEventDto): Promise<EventDetail> {
  const isSeries = !!event.seriesId || !!dto.repeatWeeks;
  if (!isSeries) return eventsService.edit(event.id, dto);
  if (!matchesRequest(event, dto)) throw new Failure(i18n.t('events.form.createdBefore'));
  return event;
}
