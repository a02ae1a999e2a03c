import { VENUE_TYPES, type VenueType } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Icon, type Option } from '../../components/ui';
import { VENUE_ICONS } from '../../utils/venueText';

export function useVenueTypeOptions(): Option<VenueType>[] {
  const { t } = useTranslation();
  return VENUE_TYPES.map((value) => ({
    value,
    label: t(`venues.types.${value}`),
    picture: <Icon name={VENUE_ICONS[value]} size={16} tone="accent" />,
  }));
}
