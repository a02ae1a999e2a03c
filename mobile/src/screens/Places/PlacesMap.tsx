import { metresBetween, type GeoPoint, type Venue } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Toolbar } from '../../components/layout';
import { AppMap } from '../../components/map/AppMap';
import { exceedsGpsDrift } from '../../components/map/gpsDrift';
import { IconButton, Stack, useWindowMetrics } from '../../components/ui';
import { useLocate } from '../../hooks/useOrigin';
import { useVenueMap } from '../../hooks/useVenues';
import type { MapCamera, MapMarker } from '../../platform/map';
import { browse, usePositionStore } from '../../store/placeStore';
import { colors, spacing, tint, TOUCH_TARGET } from '../../theme';
import { Failure } from '../../utils/failure';
import { dotted } from '../../utils/format';
import { toast } from '../../utils/toast';
import { AddPlaceFab } from './AddPlaceFab';
import { gatherPins, spanThatParts, type PinGroup } from './gatherPins';
import { MapStatus } from './MapStatus';
import { getSelectionCamera, isAbsentFromMap, isInBounds, type MapViewport } from './mapViewport';
import { ClusterPin, PositionDot, VenuePin } from './Pins';
import { PlacesFilters } from './PlacesFilters';
import { VenuePreview } from './VenuePreview';

const TOWN_SPAN_KM = 16;

const TOOLBAR_GRADIENT = [
  colors.background,
  tint(colors.background, 0.9),
  tint(colors.background, 0),
] as const;

const townAround = (centre: GeoPoint): MapCamera => ({ centre, spanKm: TOWN_SPAN_KM });

export function PlacesMap({ origin }: { origin: GeoPoint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width: windowWidth } = useWindowMetrics();
  const { position } = usePositionStore();
  const { locate, isLocating, problem } = useLocate();
  const [followed, setFollowed] = useState(origin);
  const [camera, setCamera] = useState(townAround(origin));
  const [view, setView] = useState<MapViewport>();
  const { map, query, nearby, filterKey } = useVenueMap(view?.bounds);
  const [selection, setSelection] = useState<{ venue?: Venue; filterKey: string }>();
  // A selection is valid only for its `filterKey`: other filters may exclude the venue.
  const selected = selection?.filterKey === filterKey ? selection.venue : undefined;
  const selectVenue = (venue?: Venue) => setSelection({ venue, filterKey });

  if (exceedsGpsDrift(followed, origin)) {
    setFollowed(origin);
    selectVenue(undefined);
    setCamera(townAround(origin));
  }

  useEffect(() => void (problem && toast.failed(new Failure(problem))), [problem]);

  async function goToMe() {
    const here = await locate();
    if (here) browse({ kind: 'position' });
    setCamera(townAround(here ?? origin));
  }

  function createVenueMarker(venue: Venue, viewport: MapViewport): MapMarker {
    const { id, name, type, point } = venue;
    return {
      key: `${id}:${type}:${id === selected?.id}`,
      point,
      label: dotted(name, t(`venues.types.${type}`)),
      view: <VenuePin type={type} selected={id === selected?.id} />,
      onPress() {
        selectVenue(venue);
        setCamera(getSelectionCamera(point, viewport));
      },
    };
  }

  const createClusterMarker = (group: PinGroup, viewport: MapViewport): MapMarker => ({
    key: `${group.point.lat}:${group.point.lon}:${group.count}`,
    point: group.point,
    label: t('venues.map.cluster', { count: group.count }),
    view: <ClusterPin count={group.count} />,
    onPress() {
      const spanKm = spanThatParts(group, viewport.spanKm);
      selectVenue(undefined);
      if (spanKm) setCamera({ centre: group.point, spanKm });
      else navigation.navigate('VenuesAround', { point: group.point });
    },
  });

  const markers = view
    ? gatherPins(map, view.bounds, windowWidth / TOUCH_TARGET).map((group) =>
        group.count === 1 && group.venues[0]
          ? createVenueMarker(group.venues[0], view)
          : createClusterMarker(group, view),
      )
    : [];
  const me = position
    ? [{ key: 'me', point: position, label: t('venues.map.me'), view: <PositionDot /> }]
    : [];

  return (
    <View style={styles.fill}>
      <AppMap
        label={t('venues.map.label')}
        camera={camera}
        markers={[...me, ...markers]}
        onViewChange={setView}
        onPress={() => selectVenue(undefined)}
      />
      <View style={styles.overlay}>
        <LinearGradient colors={TOOLBAR_GRADIENT} locations={[0, 0.7, 1]} style={styles.toolbar}>
          <Toolbar>
            <PlacesFilters />
          </Toolbar>
        </LinearGradient>
        <MapStatus
          isEmpty={!view || !markers.some(({ point }) => isInBounds(point, view.bounds))}
          query={query}
          nearby={nearby}
          onMoveTo={(point) => setCamera(townAround(point))}
          onAdd={() => navigation.navigate('AddVenue', { near: view?.centre })}
        />
        <Stack justify="flex-end" style={styles.lower}>
          <View style={styles.buttons}>
            <IconButton
              icon="locate"
              label={t('venues.map.locate')}
              busy={isLocating}
              onPress={goToMe}
              style={styles.locate}
            />
            <AddPlaceFab near={view?.centre} style={styles.add} />
          </View>
          {selected && !isAbsentFromMap(selected, map) && (
            <VenuePreview key={selected.id} venue={selected} metres={metresBetween(origin, selected.point)} />
          )}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  toolbar: { paddingBottom: 12, pointerEvents: 'box-none' },
  lower: { flex: 1, paddingHorizontal: 12, paddingBottom: spacing.lg, pointerEvents: 'box-none' },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 12,
    marginRight: spacing.xs,
  },
  locate: { backgroundColor: colors.surface },
  add: { position: 'relative', right: 0, bottom: 0 },
});
