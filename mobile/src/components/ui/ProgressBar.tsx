import { StyleSheet, View } from 'react-native';
import { colors, radius, type Tone } from '../../theme';

export function ProgressBar({
  fraction,
  label,
  tone = 'accent',
}: {
  fraction: number;
  label: string;
  tone?: Tone;
}) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.glassBorder },
});
