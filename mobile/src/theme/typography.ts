import { typeScale } from '@cuetown/contract';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const textStyles = StyleSheet.create({
  hero: { fontFamily: fonts.heavy, fontSize: typeScale.hero, lineHeight: 46, letterSpacing: -1.2 },
  title: { fontFamily: fonts.heavy, fontSize: typeScale.xxl, lineHeight: 38, letterSpacing: -0.9 },
  heading: { fontFamily: fonts.heavy, fontSize: typeScale.xl, lineHeight: 30, letterSpacing: -0.5 },
  subheading: { fontFamily: fonts.bold, fontSize: typeScale.lg, lineHeight: 24 },
  strong: { fontFamily: fonts.bold, fontSize: typeScale.md, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: typeScale.md, lineHeight: 23 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: typeScale.sm, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: typeScale.sm, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: typeScale.xs, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: typeScale.xs, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: typeScale.xs,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});
