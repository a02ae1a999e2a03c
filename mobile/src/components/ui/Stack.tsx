import type { Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface Props extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing | number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap = 'sm', align, justify, grow, wrap, style, ...rest }: Props) {
  const layout = {
    gap: typeof gap === 'number' ? gap : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...rest} style={[layout, grow && { flex: 1 }, wrap && { flexWrap: 'wrap' }, style]} />;
}

/** Children from left to right. */
export function Inline({ style, ...rest }: Props) {
  return <Stack align="center" {...rest} style={[{ flexDirection: 'row' }, style]} />;
}
