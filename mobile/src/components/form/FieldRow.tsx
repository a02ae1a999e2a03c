import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, useWindowMetrics } from '../ui';

interface Props {
  /** The width that one field needs at the default font scale. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Lays out fields in equal columns, and wraps those that do not fit at the system's font scale. */
export function FieldRow({ minFieldWidth = 130, children }: Props) {
  const { fontScale } = useWindowMetrics();
  const columnStyle = { flexGrow: 1, flexBasis: minFieldWidth * fontScale, maxWidth: '100%' } as const;
  return (
    <Inline wrap gap={12} align="flex-start">
      {Children.map(children, (field) => (
        <View style={columnStyle}>{field}</View>
      ))}
    </Inline>
  );
}
