import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';

interface Props {
  /** The safe-area margin under the content. The open keyboard covers it. */
  bottomInset?: number;
  children: ReactNode;
}

/** The ground of every screen: clear of the status bar and the keyboard, under the header's gradient. */
export function Backdrop({ bottomInset = 0, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.ground, { paddingTop: top }]}
    >
      <LinearGradient
        colors={[colors.header, colors.background]}
        style={[styles.gradient, { height: top + 110 }]}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0 },
});
