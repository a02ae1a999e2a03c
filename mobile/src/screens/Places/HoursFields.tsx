import { WEEKDAYS } from '@cuetown/contract';
import { useEffect } from 'react';
import { useFieldArray, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, FieldRow, TimeField } from '../../components/form';
import { Button, Card, SectionLabel, Stack, Text } from '../../components/ui';
import type { VenueValues } from './venueValues';

const USUAL_HOURS = { opens: '12:00', closes: '00:00' };

export function HoursFields({ form: { control, trigger } }: { form: UseFormReturn<VenueValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'hours' });
  const periods = useWatch({ control, name: 'hours' });
  const { errors, isSubmitted } = useFormState({ control });
  // The error belongs to the `hours` array, but react-hook-form revalidates only the nested field that changed.
  useEffect(() => {
    if (isSubmitted) void trigger('hours');
  }, [periods, isSubmitted, trigger]);
  const fault = errors.hours?.message ?? errors.hours?.root?.message;
  const weekdays = WEEKDAYS.map((value) => ({ value, label: t(`common.weekdays.${value}`) }));
  const freeDays = WEEKDAYS.filter((day) => !periods.some(({ days }) => days.includes(day)));
  return (
    <Stack>
      <SectionLabel>{t('venues.form.hours')}</SectionLabel>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <ChipsField
            control={control}
            name={`hours.${index}.days`}
            label={t('venues.form.days')}
            options={weekdays}
          />
          <FieldRow>
            <TimeField control={control} name={`hours.${index}.opens`} label={t('venues.form.opens')} />
            <TimeField control={control} name={`hours.${index}.closes`} label={t('venues.form.closes')} />
          </FieldRow>
          <Button small variant="ghost" label={t('venues.form.removeHours')} onPress={() => remove(index)} />
        </Card>
      ))}
      {!!fault && (
        <Text role="alert" variant="small" tone="danger">
          {fault}
        </Text>
      )}
      {fields.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('venues.form.hoursHint')}
        </Text>
      )}
      {fields.length < WEEKDAYS.length && (
        <Button
          small
          variant="glass"
          icon="time-outline"
          label={t(fields.length > 0 ? 'venues.form.addOtherHours' : 'venues.form.addHours')}
          onPress={() => append({ ...(periods.at(-1) ?? USUAL_HOURS), days: freeDays })}
        />
      )}
    </Stack>
  );
}
