import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { glass, radius, spacing } from '../../theme';
import { Touchable, type ActionProps } from './Touchable';

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.card, style]} />;
}

/** A card that is one control, so it holds no others. Its label should say all that it shows. */
export function CardButton({ style, ...rest }: ActionProps & { children: ReactNode }) {
  return <Touchable {...rest} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { ...glass, gap: spacing.sm, padding: 14, borderRadius: radius.md },
});
