import { colors, tint } from '@cuetown/contract';
import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { fonts } from './typography';

const { accent, onAccent, background, surface, header, text, muted } = colors;

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: accent,
    onPrimary: onAccent,
    primaryContainer: accent,
    onPrimaryContainer: onAccent,
    secondary: accent,
    secondaryContainer: header,
    onSecondaryContainer: text,
    tertiaryContainer: accent,
    onTertiaryContainer: onAccent,
    background,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: header,
    onSurfaceVariant: muted,
    outline: tint(muted, 0.4),
    outlineVariant: colors.glassBorder,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};

/** The calendar draws its month label in `onSurfaceVariant` at 70% opacity, where `muted` has too little contrast. */
export const calendarTheme: MD3Theme = {
  ...paperTheme,
  colors: { ...paperTheme.colors, onSurfaceVariant: text },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: accent,
    background,
    card: surface,
    text,
    border: colors.glassBorder,
    notification: colors.danger,
  },
};
