import { StyleSheet, View } from 'react-native';
import { device } from '../../platform/device';
import type { MapViewProps } from '../../platform/map';
import { mapColors } from '../../theme/map';

/** This device's map, filling its parent. */
export function AppMap(props: MapViewProps) {
  const { MapView } = device();
  return (
    <View style={styles.frame}>
      <MapView {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.land } });
