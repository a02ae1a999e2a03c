import type { Venue } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { useVenueChoiceStore } from '../../store/venueChoiceStore';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { VenueForm } from './VenueForm';

export function AddVenueScreen({ navigation, route }: ScreenProps<'AddVenue'>) {
  const { t } = useTranslation();
  const { choose } = useVenueChoiceStore();
  const { near, forField, ...known } = route.params ?? {};
  const handToField = (venue: Venue) => {
    choose?.(venue);
    // Past the chooser too.
    navigation.pop(2);
  };
  return (
    <VenueForm
      venue={known}
      near={near}
      onTakeExisting={forField ? handToField : undefined}
      onSaved={(venue) => {
        toast.done(t('venues.form.added', { name: venue.name }));
        if (forField) handToField(venue);
        else navigation.replace('VenueDetail', { id: venue.id });
      }}
    />
  );
}
