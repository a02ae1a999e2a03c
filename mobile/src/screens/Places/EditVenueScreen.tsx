import { useTranslation } from 'react-i18next';
import { NotLoaded, Screen, Scroll } from '../../components/layout';
import { useVenue } from '../../hooks/useVenues';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { VenueForm } from './VenueForm';

export function EditVenueScreen({ navigation, route }: ScreenProps<'EditVenue'>) {
  const { t } = useTranslation();
  const query = useVenue(route.params.id);
  const leave = () => {
    toast.done(t('common.saved'));
    navigation.goBack();
  };
  if (query.data) return <VenueForm venue={query.data} onSaved={leave} />;
  return (
    <Screen title={t('venues.detail.edit')}>
      <Scroll>
        <NotLoaded query={query} />
      </Scroll>
    </Screen>
  );
}
