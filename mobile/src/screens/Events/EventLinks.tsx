import { appLink, type EventDetail } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/ui';
import { shareLink } from '../../hooks/shareLink';
import { device } from '../../platform/device';
import { statusOf } from '../../utils/eventText';
import { toast } from '../../utils/toast';

function addToCalendar({ id, title, startsAt, endsAt, venue, entryNote, description }: EventDetail): void {
  device()
    .addToCalendar({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: venue.timeZone,
      location: [venue.name, venue.address].filter(Boolean).join(', '),
      notes: [entryNote, description, appLink(device().apiUrl, 'event', id)].filter(Boolean).join('\n\n'),
    })
    .catch(toast.failed);
}

export function EventLinks({ event }: { event: EventDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, venue } = event;
  return (
    <RowGroup>
      <Row
        icon="location"
        label={venue.name}
        note={venue.address}
        onPress={() => navigation.navigate('VenueDetail', { id: venue.id })}
      />
      {statusOf(event) === 'scheduled' && (
        <Row
          icon="calendar"
          tone="info"
          label={t('events.detail.addToCalendar')}
          onPress={() => addToCalendar(event)}
        />
      )}
      <Row
        icon="share-social"
        tone="info"
        label={t('common.share')}
        onPress={() => shareLink('event', id, title)}
      />
    </RowGroup>
  );
}
