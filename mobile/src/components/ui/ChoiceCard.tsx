import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, glass, radius, tint } from '../../theme';
import { useIsLargeText } from './fontScale';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type ActionProps } from './Touchable';

interface Props extends ActionProps {
  role: 'checkbox' | 'radio';
  selected: boolean;
  picture: ReactNode;
  /** A second line. */
  note?: string;
}

const MARKS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
} as const;

/** One answer to a screen's main question. */
export function ChoiceCard({ role, selected, picture, note, onPress, ...action }: Props) {
  const isLargeText = useIsLargeText();
  const press = () => {
    void selectionAsync();
    onPress();
  };
  return (
    <Touchable
      {...action}
      role={role}
      aria-checked={selected}
      accessibilityHint={note}
      onPress={press}
      style={[styles.card, selected && styles.selected]}
    >
      {!isLargeText && picture}
      <Stack gap={0} grow>
        <Text variant="strong">{action.label}</Text>
        {!!note && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
      </Stack>
      <Icon name={MARKS[role][selected ? 'on' : 'off']} size={22} tone={selected ? 'accent' : 'muted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...glass,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: tint(colors.accent, 0.14), borderColor: tint(colors.accent, 0.6) },
});
