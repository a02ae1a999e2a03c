import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList `CellRendererComponent` that passes layout events only to the current `onLayout`. FlashList throws
 * "index out of bounds" if a pending event reaches a removed row's handler: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...viewProps }: ComponentPropsWithRef<typeof View>) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
