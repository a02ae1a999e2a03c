import { TABLE_KINDS, VENUE_LIMITS } from '@cuetown/contract';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '../../components/form';
import { Inline, SectionLabel, Stack } from '../../components/ui';
import type { VenueValues } from './venueValues';

export function TableFields({ control }: { control: Control<VenueValues> }) {
  const { t } = useTranslation();
  return (
    <Stack gap={12}>
      <SectionLabel>{t('venues.form.tables')}</SectionLabel>
      <Inline wrap gap={12} align="flex-start">
        {TABLE_KINDS.map((kind) => (
          <View key={kind} style={styles.kind}>
            <TextField control={control} name={kind} kind="whole" label={t(`venues.kinds.${kind}`)} />
          </View>
        ))}
      </Inline>
      <TextField
        control={control}
        name="tablesCount"
        kind="whole"
        label={t('venues.form.total')}
        hint={t('venues.form.totalHint')}
      />
      <TextField
        control={control}
        name="rateNote"
        label={t('venues.form.rate')}
        placeholder={t('venues.form.ratePlaceholder')}
        limit={VENUE_LIMITS.rateNote.max}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ kind: { flexGrow: 1, flexBasis: 100 } });
