import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

/** Fills its parent with the cloth-green gradient. */
export function AccentFill({ borderRadius }: { borderRadius: number }) {
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentDeep]}
      start={[0, 0.5]}
      end={[1, 0.5]}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
