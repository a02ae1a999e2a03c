import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Note, Text } from '../../components/ui';
import { useSeat, type DisplayedEvent } from '../../hooks/useEvents';
import { confirm } from '../../store/dialogStore';
import { isFull, statusOf } from '../../utils/eventText';
import { refusalWith } from '../../utils/failure';
import { toast } from '../../utils/toast';

/** What the viewer can do about their own seat. */
export function SeatControls({ event }: { event: DisplayedEvent }) {
  const { t } = useTranslation();
  const seat = useSeat(event.id);
  const [fullMessage, setFullMessage] = useState<string>();
  const { attendance, waitingPlace } = event;
  const status = statusOf(event);
  const action = { writes: true, busy: seat.isPending };
  const leave = { ...action, variant: 'glass', onPress: () => seat.run('leave') } as const;

  const join = () =>
    seat.submit('join').catch((error) => {
      const full = refusalWith('event_full', error);
      if (full) setFullMessage(full.message);
      else toast.failed(error);
    });

  async function giveUpSeat() {
    const question = {
      title: t('events.seat.leaveTitle'),
      message: t('events.seat.leaveMessage'),
      confirmLabel: t('events.seat.leave'),
      cancelLabel: t('events.seat.keep'),
      destructive: true,
    };
    const hasWaitingList = isFull(event) && event.waitingCount !== 0;
    if (!hasWaitingList || (await confirm(question))) seat.run('leave');
  }

  if (status !== 'scheduled') {
    const isInGoing = status === 'cancelled' && (attendance === 'going' || attendance === 'waiting');
    return (
      <Note tone={status === 'cancelled' ? 'danger' : 'info'} text={t(`events.detail.${status}`)}>
        {isInGoing && <Button {...leave} small label={t('events.seat.dismiss')} />}
      </Note>
    );
  }
  if (attendance === 'removed') return <Note tone="warning" text={t('events.detail.removed')} />;
  if (attendance === 'going')
    return <Button {...leave} label={t('events.seat.leave')} onPress={giveUpSeat} />;
  if (attendance === 'waiting')
    return (
      <Note
        tone="warning"
        icon="hourglass"
        text={
          waitingPlace ? t('events.seat.place', { place: String(waitingPlace) }) : t('events.roster.waiting')
        }
      >
        <Button {...leave} small label={t('events.seat.stopWaiting')} />
      </Note>
    );
  if (fullMessage && isFull(event))
    return (
      <Note tone="danger" text={fullMessage}>
        <Text variant="small" tone="muted">
          {t('events.seat.offer')}
        </Text>
        <Button
          {...action}
          label={t('events.seat.wait')}
          onPress={() => seat.run('wait', () => setFullMessage(undefined))}
        />
      </Note>
    );
  return <Button {...action} label={t('events.seat.join')} onPress={join} />;
}
