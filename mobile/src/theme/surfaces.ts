import { colors, tint } from '@cuetown/contract';

export const TOUCH_TARGET = 44;

export const glass = {
  backgroundColor: colors.glass,
  borderColor: colors.glassBorder,
  borderWidth: 1,
} as const;

export const glow = { boxShadow: `0 6px 18px ${tint(colors.accentDeep, 0.3)}` } as const;
