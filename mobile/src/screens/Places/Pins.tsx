import type { VenueType } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import { colors, radius, TOUCH_TARGET } from '../../theme';
import { VENUE_ICONS } from '../../utils/venueText';

export function VenuePin({ type, selected }: { type: VenueType; selected: boolean }) {
  return (
    <View style={[styles.pin, selected && styles.selected]}>
      <Icon name={VENUE_ICONS[type]} size={selected ? 22 : 16} tone={selected ? 'onAccent' : 'accent'} />
    </View>
  );
}

export function ClusterPin({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.pin}>
      <Text variant="smallStrong" tone="accent" allowFontScaling={false}>
        {count < 1000 ? count : t('venues.map.thousands', { count: Math.round(count / 1000) })}
      </Text>
    </View>
  );
}

export function PositionDot() {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  pin: {
    minWidth: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { minWidth: TOUCH_TARGET, height: TOUCH_TARGET, backgroundColor: colors.accent },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radius.pill,
    backgroundColor: colors.info,
  },
});
