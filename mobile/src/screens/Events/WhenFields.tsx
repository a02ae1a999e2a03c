import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FieldRow, TimeField } from '../../components/form';
import { Note } from '../../components/ui';
import type { DtoForm } from '../../hooks/useDtoForm';
import { describeZone } from '../../utils/eventText';
import { getCurrentDateAt, parseDateTime, shiftEndDate, type EventFormValues } from './eventFormValues';

/** Fits a date such as "Wed, May 28" on one line. */
const DATE_FIELD_MIN_WIDTH = 155;

export function WhenFields({ form }: { form: DtoForm<EventFormValues> }) {
  const { t } = useTranslation();
  const { control, subscribe, getValues, setValue, trigger } = form;
  const { isSubmitted } = form.formState;
  const zone = useWatch({ control, compute: (values) => describeZone(parseDateTime(values, 'start')) ?? '' });
  const earliestDate = getCurrentDateAt(useWatch({ control, name: 'venue' }));

  useEffect(() => {
    let { startDate } = getValues();
    return subscribe({
      name: ['venue', 'startDate', 'startTime', 'endDate'],
      formState: { values: true },
      callback({ values }) {
        const previousStartDate = startDate;
        startDate = values.startDate;
        if (startDate !== previousStartDate) setValue('endDate', shiftEndDate(values, previousStartDate));
        // Schedule errors are attached to the time fields, but depend on every subscribed field.
        if (isSubmitted) void trigger(['startTime', 'endTime']);
      },
    });
  }, [subscribe, getValues, setValue, trigger, isSubmitted]);

  return (
    <>
      {!!zone && <Note icon="globe-outline" text={t('events.form.zoneNote', { zone })} />}
      {(['start', 'end'] as const).map((boundary) => (
        <FieldRow key={boundary} minFieldWidth={DATE_FIELD_MIN_WIDTH}>
          <DateField
            earliest={earliestDate}
            control={control}
            name={`${boundary}Date`}
            label={t(`events.form.${boundary}Date`)}
          />
          <TimeField control={control} name={`${boundary}Time`} label={t(`events.form.${boundary}Time`)} />
        </FieldRow>
      ))}
    </>
  );
}
