import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
const PINNED_MAX_FONT_SCALE = 1.4;

/** The smallest `width / fontScale` at which side-by-side layouts keep their words unbroken. */
const MIN_SCALED_WIDTH = 290;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export const useMaxFontScale = (): number => use(MaxFontScaleContext);

/** Lowers the font scale limit in an area that does not scroll, so that large text leaves room for the content. */
export function PinnedFontScale({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Whether the system's font scale is too large for side-by-side layouts at this window width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
