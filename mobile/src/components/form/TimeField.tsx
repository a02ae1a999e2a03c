import { useCalendars } from 'expo-localization';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/format';
import { Button, Sheet } from '../ui';
import { ChooserField, type FieldProps } from './FieldFrame';

type ClockUnit = 'hours' | 'minutes';

interface SheetProps {
  title: string;
  initialTime?: DateTime;
  /** Receives the confirmed time as `19:30`, or `undefined` if the sheet was closed. */
  onDone: (time?: string) => void;
}

/** The library's `TimePickerModal` is not used: it has no accessible name, and is wider than 320 pt. */
function TimeSheet({ title, initialTime = DateTime.now().startOf('hour'), onDone }: SheetProps) {
  const { t, i18n } = useTranslation();
  const [calendar] = useCalendars();
  const [time, setTime] = useState({ hours: initialTime.hour, minutes: initialTime.minute });
  const [focusedUnit, setFocusedUnit] = useState<ClockUnit>('hours');
  const confirmTime = () =>
    onDone([time.hours, time.minutes].map((value) => String(value).padStart(2, '0')).join(':'));
  return (
    <Sheet
      title={title}
      scrollable={false}
      footer={<Button label={t('common.done')} onPress={confirmTime} />}
      onClose={() => onDone()}
    >
      {/* Bouncing would take over a drag of the clock hand on iOS. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.clock}>
        <TimePicker
          {...time}
          inputType="picker"
          locale={i18n.language}
          use24HourClock={calendar.uses24hourClock ?? undefined}
          focused={focusedUnit}
          onFocusInput={setFocusedUnit}
          onChange={({ hours, minutes, focused }) => {
            // The hour input reports midnight as 24.
            setTime({ hours: hours % 24, minutes });
            if (focused) setFocusedUnit(focused);
          }}
        />
      </ScrollView>
    </Sheet>
  );
}

/** Holds a time of day as `19:30`, or ''. */
export function TimeField<Values extends FieldValues>({ control, name, ...frame }: FieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const time = field.value ? DateTime.fromISO(field.value, { zone: 'utc' }) : undefined;
  const closeSheet = (selectedTime?: string) => {
    setIsOpen(false);
    if (selectedTime) field.onChange(selectedTime);
  };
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
      {isOpen && <TimeSheet title={frame.label} initialTime={time} onDone={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ clock: { paddingBottom: spacing.md } });
