import type { DeletionPreview } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { InfoRow, RowGroup } from '../../components/ui';
import { dotted, formatDate } from '../../utils/format';

/** What deleting the account does to its events and teams. */
export function DeletionEffects({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const { cancelledEvents, cancelledEventCount, freedSeatCount, captainedTeams, otherTeamCount } = preview;
  const unlistedEventCount = cancelledEventCount - cancelledEvents.length;
  return (
    <>
      <RowGroup title={t('ownData.deleteAccount.events.title')}>
        {cancelledEvents.map(({ id, title, date, playerCount: count }) => (
          <InfoRow
            key={id}
            icon="trophy"
            tone="danger"
            label={title}
            note={dotted(formatDate(date), t('ownData.deleteAccount.events.cancelled', { count }))}
          />
        ))}
        {unlistedEventCount > 0 && (
          <InfoRow
            icon="calendar"
            tone="danger"
            label={t('ownData.deleteAccount.events.more', { count: unlistedEventCount })}
            note={t('ownData.deleteAccount.events.moreNote')}
          />
        )}
        {freedSeatCount > 0 && (
          <InfoRow
            icon="ticket"
            tone="warning"
            label={t('ownData.deleteAccount.events.seats', { count: freedSeatCount })}
            note={t('ownData.deleteAccount.events.seatsNote')}
          />
        )}
        {cancelledEventCount + freedSeatCount === 0 && (
          <InfoRow
            icon="trophy"
            tone="muted"
            label={t('ownData.deleteAccount.events.none')}
            note={t('ownData.deleteAccount.events.noneNote')}
          />
        )}
      </RowGroup>
      <RowGroup title={t('ownData.deleteAccount.teams.title')}>
        {captainedTeams.map(({ id, name, successor }) => (
          <InfoRow
            key={id}
            icon="people"
            tone={successor ? 'warning' : 'danger'}
            label={name}
            note={
              successor
                ? t('ownData.deleteAccount.teams.transferred', { name: successor.displayName })
                : t('ownData.deleteAccount.teams.deleted')
            }
          />
        ))}
        {otherTeamCount > 0 && (
          <InfoRow
            icon="exit"
            tone="warning"
            label={t('ownData.deleteAccount.teams.member', { count: otherTeamCount })}
            note={t('ownData.deleteAccount.teams.memberNote')}
          />
        )}
        {captainedTeams.length + otherTeamCount === 0 && (
          <InfoRow
            icon="people"
            tone="muted"
            label={t('ownData.deleteAccount.teams.none')}
            note={t('ownData.deleteAccount.teams.noneNote')}
          />
        )}
      </RowGroup>
    </>
  );
}
