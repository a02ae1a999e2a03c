import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../../theme';
import { Text } from './Text';

/** An unread count. The control around it says the count in its own label. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    // The ring separates the badge from the active tab's icon, which has the same colour.
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
});
