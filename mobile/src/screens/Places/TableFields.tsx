import { TABLE_KINDS, VENUE_LIMITS } from '@cuetown/contract';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, TextField } from '../../components/form';
import { SectionLabel, Stack, Text } from '../../components/ui';
import type { VenueValues } from './venueValues';

export function TableFields({ control }: { control: Control<VenueValues> }) {
  const { t } = useTranslation();
  return (
    <Stack gap={12}>
      <SectionLabel>{t('venues.form.tables')}</SectionLabel>
      <Text variant="small" tone="muted">
        {t('venues.form.tablesHint')}
      </Text>
      <FieldRow minFieldWidth={100}>
        {TABLE_KINDS.map((kind) => (
          <TextField
            key={kind}
            control={control}
            name={kind}
            kind="whole"
            label={t(`venues.kinds.${kind}`)}
          />
        ))}
      </FieldRow>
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
        hint={t('venues.form.rateHint')}
        limit={VENUE_LIMITS.rateNote.max}
      />
    </Stack>
  );
}
