import type { EventSummary } from '@cuetown/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeSeats, isFull, isUnderWay, statusOf } from '../../utils/eventText';
import { GameTags, Inline, ProgressBar, Tag } from '../ui';

const TONES = {
  cancelled: 'danger',
  finished: 'muted',
  underWay: 'info',
  going: 'accent',
  waiting: 'warning',
} as const;

/** How the event stands, and how the viewer stands with it. */
export function marksOf(event: EventSummary): (keyof typeof TONES)[] {
  const status = statusOf(event);
  if (status !== 'scheduled') return [status];
  const marks = [
    isUnderWay(event) && 'underWay',
    event.attendance !== 'removed' && event.attendance,
  ] as const;
  return marks.filter((mark) => !!mark);
}

/** `children` follow the last tag, and wrap with the tags. */
export function EventTags({ event, children }: { event: EventSummary; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Inline wrap gap={6}>
      <GameTags games={[event.gameType]} />
      {marksOf(event).map((mark) => (
        <Tag key={mark} label={t(`events.marks.${mark}`)} tone={TONES[mark]} />
      ))}
      {children}
    </Inline>
  );
}

export function SeatsBar({ event }: { event: EventSummary }) {
  if (event.capacity === null || statusOf(event) !== 'scheduled') return null;
  return (
    <ProgressBar
      fraction={event.participantCount / event.capacity}
      label={describeSeats(event)}
      tone={isFull(event) ? 'warning' : 'accent'}
    />
  );
}
