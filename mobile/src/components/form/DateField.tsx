import { DateTime } from 'luxon';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { calendarTheme } from '../../theme/libraries';
import { Sheet } from '../ui';
import { ChooserField, type FieldProps } from './FieldFrame';

/** Calendar dates, as `2030-07-10`. */
interface DateRange {
  earliest?: string;
  latest?: string;
}

interface SheetProps extends DateRange {
  title: string;
  value?: string;
  /** Gets the tapped date, or nothing if the sheet was closed. */
  onDone: (date?: string) => void;
}

const toDate = (iso?: string) => (iso ? DateTime.fromISO(iso).toJSDate() : undefined);

export function DateSheet({ title, value, earliest, latest, onDone }: SheetProps) {
  const { i18n } = useTranslation();
  return (
    <Sheet title={title} scrollable={false} onClose={() => onDone()}>
      <View style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale={i18n.language}
            startWeekOnMonday
            date={toDate(value)}
            validRange={{ startDate: toDate(earliest), endDate: toDate(latest) }}
            onChange={({ date }) => onDone(date && (DateTime.fromJSDate(date).toISODate() ?? undefined))}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}

/** Holds a calendar date, or ''. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  earliest,
  latest,
  ...frame
}: FieldProps<Values> & DateRange) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: string = field.value;
  const finish = (chosen?: string) => {
    setIsOpen(false);
    if (chosen) field.onChange(chosen);
  };
  const shown =
    date && DateTime.fromISO(date).toLocaleString({ weekday: 'short', day: 'numeric', month: 'short' });
  return (
    <>
      <ChooserField
        {...frame}
        fieldRef={field.ref}
        icon="calendar-outline"
        value={shown}
        placeholder={t('common.choose')}
        fault={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet title={frame.label} value={date} earliest={earliest} latest={latest} onDone={finish} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { height: 430 } });
