import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, glass, radius, spacing, tint, TOUCH_TARGET } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type ActionProps } from './Touchable';

interface Props extends ActionProps {
  selected?: boolean;
  /** A `button` opens a list of choices, and shows a chevron. */
  role?: 'checkbox' | 'radio' | 'button';
  /** What it shows, where that is shorter than its label. */
  text?: string;
  icon?: IconName;
  picture?: ReactNode;
}

export function Chip({
  selected = false,
  role = 'checkbox',
  text,
  icon,
  picture,
  onPress,
  ...action
}: Props) {
  const tone = selected ? 'accent' : 'text';
  const press = () => {
    void selectionAsync();
    onPress();
  };
  return (
    <Touchable
      {...action}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={press}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {picture}
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="smallStrong" tone={tone}>
          {text ?? action.label}
        </Text>
        {role === 'button' && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** Chips, wrapped onto as many lines as they need. */
export function ChipRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    ...glass,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: tint(colors.accent, 0.2), borderColor: tint(colors.accent, 0.6) },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
