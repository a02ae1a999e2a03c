import { NotLoaded, Scroll } from '../../components/layout';
import { useBrowsedPlace } from '../../hooks/useOrigin';
import { useMe } from '../../hooks/useProfile';
import { venueFilters } from '../../hooks/useVenues';
import { PlacesList } from './PlacesList';
import { PlacesMap } from './PlacesMap';

export function PlacesPane() {
  const { view } = venueFilters.useValues();
  const { point } = useBrowsedPlace();
  const me = useMe();
  if (view === 'list') return <PlacesList />;
  if (point) return <PlacesMap origin={point} />;
  return (
    <Scroll>
      <NotLoaded query={me} />
    </Scroll>
  );
}
