import type { GeoPoint } from '@cuetown/contract';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '../../components/form';
import { PinPicker } from '../../components/map/PinPicker';
import { Button, Card } from '../../components/ui';
import { useBrowsedPlace, useLocate } from '../../hooks/useOrigin';
import type { VenueValues } from './venueValues';

export function PinField({ control, near }: { control: Control<VenueValues>; near?: GeoPoint }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'point' });
  const browsed = useBrowsedPlace().point;
  const { locate, isLocating, problem } = useLocate();
  const start = field.value ?? near ?? browsed;
  return (
    <FieldFrame
      fieldRef={field.ref}
      label={t('venues.form.point')}
      hint={problem}
      // `fault` hides `hint`, so `problem` replaces the validation message.
      fault={fieldState.error && (problem ?? fieldState.error.message)}
    >
      <Card style={styles.map}>
        {start && (
          <PinPicker
            label={t('venues.form.map')}
            start={start}
            value={field.value ?? undefined}
            onChange={field.onChange}
          />
        )}
      </Card>
      <Button
        small
        variant="glass"
        icon="locate"
        label={t('venues.form.here')}
        busy={isLocating}
        onPress={() => locate().then((here) => here && field.onChange(here))}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ map: { height: 260, padding: 0, overflow: 'hidden' } });
