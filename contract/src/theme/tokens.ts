/** The one source of the look, for the app, both maps, mail and the web pages. */
export const colors = {
  background: '#080D0B',
  surface: '#14201B',
  header: '#0F2A1F',
  glass: 'rgba(255, 255, 255, 0.055)',
  glassBorder: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#EEF5F1',
  muted: '#93A39B',
  accent: '#3DDC91',
  accentDeep: '#14B871',
  onAccent: '#04130C',
  business: '#F2B84B',
  warning: '#F2B84B',
  danger: '#F87171',
  info: '#5AB0FF',
} as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, button: 14, md: 16, lg: 24, pill: 999 } as const;

export const typeScale = { xs: 12, sm: 14, md: 16, lg: 18, xl: 24, xxl: 32, hero: 40 } as const;

/** A six-digit hex colour at an opacity between 0 and 1. */
export function tint(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
