import { WEEKDAYS } from '@cuetown/contract';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useFieldArray, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { ChipsField, FieldRow, TimeField } from '../../components/form';
import { ScrollToViewContext } from '../../components/layout/Screen';
import { Button, Card, SectionLabel, Stack, Text } from '../../components/ui';
import type { VenueValues } from './venueValues';

const USUAL_HOURS = { opens: '12:00', closes: '00:00' };

export function HoursFields({ form: { control, trigger } }: { form: UseFormReturn<VenueValues> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'hours' });
  const periods = useWatch({ control, name: 'hours' });
  const { errors, isSubmitted, submitCount } = useFormState({ control });
  // The error belongs to the `hours` array, but react-hook-form revalidates only the nested field that changed.
  useEffect(() => {
    if (isSubmitted) void trigger('hours');
  }, [periods, isSubmitted, trigger]);
  const fault = errors.hours?.message ?? errors.hours?.root?.message;
  // For the same reason, react-hook-form has no field to focus when this is the only error of a submit.
  const sectionRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  const scrollToError = useEffectEvent(() => {
    if (fault && Object.keys(errors).length === 1) scrollToView?.(sectionRef.current);
  });
  useEffect(() => scrollToError(), [submitCount]);
  const weekdays = WEEKDAYS.map((value) => ({ value, label: t(`common.weekdays.${value}`) }));
  const freeDays = WEEKDAYS.filter((day) => !periods.some(({ days }) => days.includes(day)));
  return (
    <Stack ref={sectionRef}>
      <SectionLabel>{t('venues.form.hours')}</SectionLabel>
      {!!fault && (
        <Text role="alert" variant="small" tone="danger">
          {fault}
        </Text>
      )}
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
      <Text variant="caption" tone="muted">
        {t(fields.length > 0 ? 'venues.form.hoursHint' : 'venues.form.noHoursHint')}
      </Text>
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
