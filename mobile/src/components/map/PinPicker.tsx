import type { GeoPoint } from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapCamera, MapViewProps } from '../../platform/map';
import { colors, glass, radius, spacing, tint, TOUCH_TARGET } from '../../theme';
import { Icon, PinnedFontScale, Text } from '../ui';
import { AppMap } from './AppMap';
import { exceedsGpsDrift } from './gpsDrift';

interface Props extends Pick<MapViewProps, 'onViewChange'> {
  label: string;
  /** Where the map looks until there is a pin. */
  start: GeoPoint;
  value?: GeoPoint;
  onChange: (point: GeoPoint) => void;
  spanKm?: number;
}

const keyOf = ({ lat, lon }: GeoPoint) => `${lat},${lon}`;

function Pin() {
  return (
    <View style={styles.halo}>
      <View style={styles.pin}>
        <Icon name="location" size={18} tone="onAccent" />
      </View>
    </View>
  );
}

/** A map on which a tap places one pin. It holds still for a tap, and follows a pin that is set in any other way. */
export function PinPicker({ label, start, value, onChange, spanKm = 2, onViewChange }: Props) {
  const { t } = useTranslation();
  const [stableStart, setStableStart] = useState(start);
  if (exceedsGpsDrift(stableStart, start)) setStableStart(start);

  const centre = value ?? stableStart;
  const [camera, setCamera] = useState<MapCamera>({ centre, spanKm });
  const target = value ? keyOf(value) : `start ${keyOf(stableStart)}`;
  const [lastTarget, setLastTarget] = useState(target);
  const [tapped, setTapped] = useState<string>();

  if (target !== lastTarget) {
    setLastTarget(target);
    if (target !== tapped) setCamera({ centre, spanKm });
  }

  return (
    <View style={styles.frame}>
      <AppMap
        label={label}
        camera={camera}
        onViewChange={onViewChange}
        markers={value ? [{ key: 'pin', point: value, label: t('location.pin.label'), view: <Pin /> }] : []}
        onPress={(point) => {
          setTapped(keyOf(point));
          onChange(point);
        }}
      />
      <View style={styles.hint}>
        <PinnedFontScale>
          <Text variant="captionStrong">{t(value ? 'location.pin.move' : 'location.pin.place')}</Text>
        </PinnedFontScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, minHeight: 200 },
  halo: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: tint(colors.accent, 0.25),
  },
  pin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  hint: {
    ...glass,
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
