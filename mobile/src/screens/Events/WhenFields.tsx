import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TimeField } from '../../components/form';
import { Inline, Note } from '../../components/ui';
import type { DtoForm } from '../../hooks/useDtoForm';
import { describeZone } from '../../utils/eventText';
import { followingEndDate, momentOf, type EventFormValues } from './eventFormValues';

export function WhenFields({ form }: { form: DtoForm<EventFormValues> }) {
  const { t } = useTranslation();
  const { control, subscribe, getValues, setValue, trigger } = form;
  const { isSubmitted } = form.formState;
  const zone = useWatch({ control, compute: (values) => describeZone(momentOf(values, 'start')) ?? '' });

  useEffect(() => {
    let { startDate } = getValues();
    return subscribe({
      name: ['venue', 'startDate', 'startTime', 'endDate'],
      formState: { values: true },
      callback({ values }) {
        const oldStartDate = startDate;
        startDate = values.startDate;
        if (startDate !== oldStartDate) setValue('endDate', followingEndDate(values, oldStartDate));
        // A fault shows under a time, but any of these fields can mend it.
        if (isSubmitted) void trigger(['startTime', 'endTime']);
      },
    });
  }, [subscribe, getValues, setValue, trigger, isSubmitted]);

  return (
    <>
      {!!zone && <Note icon="globe-outline" text={t('events.form.zoneNote', { zone })} />}
      {(['start', 'end'] as const).map((edge) => (
        <Inline key={edge} align="flex-start">
          <DateField grow control={control} name={`${edge}Date`} label={t(`events.form.${edge}Date`)} />
          <TimeField grow control={control} name={`${edge}Time`} label={t(`events.form.${edge}Time`)} />
        </Inline>
      ))}
    </>
  );
}
