import { Text as NativeText, type TextProps } from 'react-native';
import { colors, textStyles, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centred, style, ...rest }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' || variant === 'title' ? 1.25 : 2}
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
