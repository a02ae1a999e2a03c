import { EVENT_DAYS, type EventDay } from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateSheet } from '../../components/form';
import { FilterChip } from '../../components/ui';
import type { EventFilters } from '../../hooks/useEvents';
import { formatDate } from '../../utils/format';
import { today } from '../../utils/weeks';

type Days = Pick<EventFilters, 'day' | 'date'>;
type Choice = EventDay | 'date' | 'pick' | undefined;

/** A remembered date that has gone by would leave the list empty for good. */
export const unlessPast = (date?: string) => (date && date >= today() ? date : undefined);

export function DayFilter({
  value: { day, date },
  onChange,
}: {
  value: Days;
  onChange: (days: Days) => void;
}) {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const choose = (choice: Choice) => {
    if (choice === 'pick') setIsPicking(true);
    else if (choice !== 'date') onChange({ day: choice, date: undefined });
  };
  const pick = (picked?: string) => {
    setIsPicking(false);
    if (picked) onChange({ day: undefined, date: picked });
  };
  return (
    <>
      <FilterChip<Choice>
        title={t('events.days.title')}
        placeholder={t('events.days.any')}
        options={[
          { value: undefined, label: t('events.days.any') },
          ...EVENT_DAYS.map((value) => ({ value, label: t(`events.days.${value}`) })),
          ...(date ? [{ value: 'date' as const, label: formatDate(date) }] : []),
          { value: 'pick', label: t('events.days.pick') },
        ]}
        value={date ? 'date' : day}
        onChange={choose}
      />
      {isPicking && <DateSheet title={t('events.days.pick')} value={date} earliest={today()} onDone={pick} />}
    </>
  );
}
