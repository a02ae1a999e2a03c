import type { GeoPoint } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Fab, type ActionProps } from '../../components/ui';
import { showMenu } from '../../store/dialogStore';

export function AddPlaceFab({ near, style }: { near?: GeoPoint } & Pick<ActionProps, 'style'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('venues.map.addMenu');
  const offerWays = () =>
    showMenu(label, [
      { icon: 'location', label: t('venues.add'), onPress: () => navigation.navigate('AddVenue', { near }) },
      {
        icon: 'sparkles',
        label: t('venues.suggest.title'),
        onPress: () => navigation.navigate('VenueSuggestions'),
      },
    ]);
  return <Fab label={label} onPress={offerWays} style={style} />;
}
