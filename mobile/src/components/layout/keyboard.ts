import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../../theme';

/** Returns 0 while the keyboard is closed. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/**
 * Scrolls the focused input of `contentRef` into view once the keyboard has shrunk the viewport, which iOS does not do
 * for a multiline input. Returns props for the `ScrollView`.
 */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollViewProps {
  const viewportRef = useRef({ offset: 0, height: 0 });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const minOffset = top + height + spacing.lg - viewportRef.current.height;
          if (viewportRef.current.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
        },
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef, contentRef]);
  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height),
  };
}
