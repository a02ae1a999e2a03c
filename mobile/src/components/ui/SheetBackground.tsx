import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Hides `SheetBackground` from screen readers while the calling component is mounted. */
export function useHideSheetBackground(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** Wraps the content that sheets cover. Paper's `Modal` alone does not keep VoiceOver or TalkBack out of it. */
export function SheetBackground({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
