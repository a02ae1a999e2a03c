export { colors, radius, spacing, tint, typeScale } from '@cuetown/contract';
export { avatarGradients, ballColors } from './palette';
export { glass, glow, TOUCH_TARGET } from './surfaces';
export { fontAssets, fonts, textStyles } from './typography';

/** The colours that text and icons take. */
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'business' | 'warning' | 'danger' | 'info';
