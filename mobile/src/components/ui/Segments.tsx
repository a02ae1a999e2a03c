import { StyleSheet, View } from 'react-native';
import { colors, glass, radius, spacing, TOUCH_TARGET } from '../../theme';
import { AccentFill } from './AccentFill';
import type { Option } from './FilterChip';
import { useIsLargeText } from './fontScale';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INNER_RADIUS = 10;

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({ options, value, onChange }: Props<Value>) {
  const targetWidth = useIsLargeText() ? styles.growFromContent : styles.growEqually;
  return (
    <View role="tablist" style={styles.bar}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isChosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, targetWidth]}
          >
            <View style={[styles.segment, isChosen && styles.chosen]}>
              {isChosen && <AccentFill borderRadius={INNER_RADIUS} />}
              <Text
                variant="smallStrong"
                tone={isChosen ? 'onAccent' : 'muted'}
                centred
                maxFontSizeMultiplier={1.25}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...glass, flexDirection: 'row', borderRadius: radius.button },
  target: { minHeight: TOUCH_TARGET, padding: spacing.xs },
  growEqually: { flex: 1 },
  growFromContent: { flexGrow: 1, flexShrink: 1 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: INNER_RADIUS },
  chosen: { backgroundColor: colors.accent },
});
