import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tint, type Tone } from '../../theme';
import { Text } from './Text';

export function Tag({ label, tone, picture }: { label: string; tone?: Tone; picture?: ReactNode }) {
  return (
    <View
      style={[
        styles.tag,
        !!picture && styles.pictured,
        tone && { backgroundColor: tint(colors[tone], 0.14) },
      ]}
    >
      {picture}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  pictured: { paddingLeft: 5 },
});
