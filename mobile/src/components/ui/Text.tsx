import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textStyles, type Tone } from '../../theme';
import { MAX_FONT_SCALE, useMaxFontScale } from './fontScale';

type Variant = keyof typeof textStyles;

/** Headings start larger than body text, so they scale less. */
const HEADING_MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  hero: 1.25,
  title: 1.25,
  heading: 1.5,
  subheading: 1.8,
};

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: Props) {
  const maxFontScale = Math.min(useMaxFontScale(), HEADING_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...rest}
      style={[
        textStyles[variant],
        { color: colors[tone], flexShrink: 1, minWidth: 0 },
        centred && { textAlign: 'center', maxWidth: '100%' },
        style,
      ]}
    />
  );
}
