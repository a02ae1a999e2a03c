import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, spacing, textStyles, type Tone } from '../../theme';
import { getWordFitScale, MAX_FONT_SCALE, useMaxFontScale, useWindowMetrics } from './fontScale';

type Variant = keyof typeof textStyles;

/** The left and right padding of a screen and of a card on it. */
const CARD_INSETS = 4 * spacing.md;

/** The variants of names and titles. Those that start larger scale less. */
const TITLE_MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  hero: 1.25,
  title: 1.25,
  heading: 1.5,
  subheading: 1.8,
  strong: MAX_FONT_SCALE,
};

/** A name or title stops scaling before one of its words would break across lines. */
function useVariantMaxFontScale(variant: Variant, children: ReactNode, reservedWidth: number): number {
  const { width, fontScale } = useWindowMetrics();
  const titleMaxScale = TITLE_MAX_FONT_SCALES[variant];
  if (!titleMaxScale) return MAX_FONT_SCALE;
  // `getWordFitScale` returns at least 1, so it can only limit enlarged text.
  if (fontScale <= 1) return titleMaxScale;
  const lineWidth = width - CARD_INSETS - reservedWidth;
  const strings = Children.toArray(children).filter((child) => typeof child === 'string');
  return Math.min(titleMaxScale, getWordFitScale(strings.join(''), textStyles[variant].fontSize, lineWidth));
}

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  centred?: boolean;
  /** The width of the controls beside a name or title, which its longest word cannot use. */
  reservedWidth?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centred,
  reservedWidth = 0,
  maxFontSizeMultiplier,
  style,
  ...rest
}: Props) {
  const variantMaxScale = useVariantMaxFontScale(variant, rest.children, reservedWidth);
  const maxFontScale = Math.min(useMaxFontScale(), variantMaxScale, maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        textStyles[variant],
        { color: colors[tone], flexShrink: 1, minWidth: 0 },
        centred && { textAlign: 'center', maxWidth: '100%' },
        style,
      ]}
    />
  );
}
