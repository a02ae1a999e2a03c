import { useCalendars } from 'expo-localization';
import { DateTime, Duration } from 'luxon';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { formatTime } from '../../utils/format';
import { ChooserField, type FieldProps } from './FieldFrame';

/** Holds a time of day as `19:30`, or ''. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  ...frame
}: FieldProps<Values> & { grow?: boolean }) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [calendar] = useCalendars();
  const [isOpen, setIsOpen] = useState(false);
  const time = field.value ? DateTime.fromISO(field.value, { zone: 'utc' }) : undefined;
  return (
    <>
      <ChooserField
        {...frame}
        fieldRef={field.ref}
        icon="time-outline"
        value={time && formatTime(time)}
        placeholder={t('common.choose')}
        fault={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimePickerModal
          visible
          locale={i18n.language}
          label={frame.label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          use24HourClock={calendar.uses24hourClock ?? undefined}
          hours={time?.hour}
          minutes={time?.minute ?? 0}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(chosen) => {
            setIsOpen(false);
            field.onChange(Duration.fromObject(chosen).toISOTime({ suppressSeconds: true }));
          }}
        />
      )}
    </>
  );
}
