import type { VenueSummary } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVenueChoiceStore } from '../../store/venueChoiceStore';
import { VENUE_ICONS } from '../../utils/venueText';
import { Button, Stack } from '../ui';
import { ChooserField, type FieldProps } from './FieldFrame';

/** Holds a `VenueSummary` or null. The venue is found, or added, on a screen of its own. */
export function VenueField<Values extends FieldValues>({
  control,
  name,
  clearable,
  ...frame
}: FieldProps<Values> & { clearable?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name });
  const venue = field.value as VenueSummary | null;
  const openChooser = () => {
    useVenueChoiceStore.setState({ choose: field.onChange });
    navigation.navigate('ChooseVenue');
  };
  return (
    <Stack gap={0}>
      <ChooserField
        {...frame}
        fieldRef={field.ref}
        icon={venue ? VENUE_ICONS[venue.type] : 'location-outline'}
        value={venue?.name}
        placeholder={t('venues.choose.title')}
        fault={fieldState.error?.message}
        onPress={openChooser}
      />
      {clearable && venue && (
        <Stack align="flex-end">
          <Button
            small
            variant="ghost"
            label={t('venues.choose.clear')}
            onPress={() => field.onChange(null)}
          />
        </Stack>
      )}
    </Stack>
  );
}
