import { appLink, type EventSummary } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { VenueLink } from '../../components/cards/VenueLink';
import { Row, RowGroup } from '../../components/ui';
import { shareLink } from '../../hooks/shareLink';
import { i18n } from '../../i18n';
import { device } from '../../platform/device';
import { statusOf, timesOf } from '../../utils/eventText';
import { Failure } from '../../utils/failure';
import { dotted, formatTime } from '../../utils/format';
import { resolveTimeZone } from '../../utils/timeZones';
import { toast } from '../../utils/toast';

function addToCalendar({ id, title, startsAt, endsAt, venue, entryNote, description }: EventSummary): void {
  device()
    .addToCalendar({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: resolveTimeZone(venue.timeZone),
      location: [venue.name, venue.address].filter(Boolean).join(', '),
      notes: [entryNote, description, appLink(device().apiUrl, 'event', id)].filter(Boolean).join('\n\n'),
    })
    .catch(() => toast.failed(new Failure(i18n.t('events.detail.calendarError'))));
}

/** The message has an absolute date, because "Today" would be wrong for a recipient who reads it later. */
function shareEvent(event: EventSummary): void {
  const { start } = timesOf(event);
  const date = start.toLocaleString(DateTime.DATE_MED_WITH_WEEKDAY);
  shareLink('event', event.id, dotted(event.title, date, formatTime(start), event.venue.name));
}

export function EventLinks({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <VenueLink venue={event.venue} />
      {statusOf(event) === 'scheduled' && (
        <Row
          icon="calendar"
          tone="info"
          label={t('events.detail.addToCalendar')}
          onPress={() => addToCalendar(event)}
        />
      )}
      <Row icon="share" tone="info" label={t('common.share')} onPress={() => shareEvent(event)} />
    </RowGroup>
  );
}
