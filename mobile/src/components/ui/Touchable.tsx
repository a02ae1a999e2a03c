import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useCanWrite } from '../../hooks/useSession';

export interface ActionProps {
  /** The control's name, which a screen reader speaks. */
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  /** Disables it while the app is offline or the account is read-only. */
  writes?: boolean;
  style?: StyleProp<ViewStyle>;
}

type Props = ActionProps & Omit<PressableProps, keyof ActionProps>;

/** What every control is built on. */
export function Touchable({ label, onPress, disabled, writes, style, ...rest }: Props) {
  const canWrite = useCanWrite();
  const keepsStill = useReducedMotion();
  const isOff = disabled || (writes && !canWrite);
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      disabled={isOff}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !keepsStill && styles.shrunk,
        isOff && styles.off,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
  off: { opacity: 0.45 },
});
