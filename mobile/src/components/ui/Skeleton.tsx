import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, spacing } from '../../theme';
import { Card } from './Card';
import { Inline, Stack } from './Stack';

const pulse = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ rows = 4, label }: { rows?: number; label?: string }) {
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      style={[styles.list, !useReducedMotion() && pulse]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Inline gap={12}>
            <View style={[styles.bone, styles.disc]} />
            <Stack grow>
              <View style={[styles.bone, styles.short]} />
              <View style={styles.bone} />
            </Stack>
          </Inline>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  bone: { height: 14, borderRadius: radius.pill, backgroundColor: colors.glassBorder },
  disc: { width: 52, height: 52 },
  short: { width: '55%' },
});
