import { StyleSheet, View } from 'react-native';
import { colors, glow, spacing } from '../../theme';
import { AccentFill } from './AccentFill';
import { Icon, type IconName } from './Icon';
import { Touchable, type ActionProps } from './Touchable';

const SIZE = 56;

/** The room that a list leaves below its last row. */
export const FAB_CLEARANCE = SIZE + 2 * spacing.md;

/** The floating button that creates something, in its parent's lower right corner. */
export function Fab({ icon = 'add', style, ...action }: ActionProps & { icon?: IconName }) {
  return (
    <View style={[styles.backing, style]}>
      <Touchable writes {...action} style={styles.fab}>
        <AccentFill borderRadius={SIZE / 2} />
        <Icon name={icon} size={26} tone="onAccent" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the list from showing through the translucent disabled button.
  backing: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: SIZE / 2,
    backgroundColor: colors.background,
  },
  fab: {
    ...glow,
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
