import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
const PINNED_MAX_FONT_SCALE = 1.4;

/** The smallest `width / fontScale` at which side-by-side layouts keep their words unbroken. */
const MIN_SCALED_WIDTH = 290;

/** The average advance of a letter in bold Inter, as a fraction of the font size. */
const BOLD_LETTER_WIDTH = 0.6;
/** Scripts without case, such as Chinese, wrap between any two characters. */
const CASED_WORD = /[\p{Lu}\p{Ll}]+/gu;

const WindowMetricsContext = createContext({ width: Infinity, fontScale: 1 });

/** Subscribes to the window once for every text and card. A change of its height, as by the keyboard, rerenders none. */
export function WindowMetricsProvider({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  const metrics = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  return <WindowMetricsContext value={metrics}>{children}</WindowMetricsContext>;
}

export const useWindowMetrics = () => use(WindowMetricsContext);

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export const useMaxFontScale = (): number => use(MaxFontScaleContext);

/** Lowers the font scale limit in an area that does not scroll, so that large text leaves room for the content. */
export function PinnedFontScale({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Whether the system's font scale is too large for side-by-side layouts at this window width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowMetrics();
  return width / fontScale < MIN_SCALED_WIDTH;
}

/** Estimates the largest font scale, at least 1, at which every word of the bold `text` fits in `lineWidth`. */
export function getWordFitScale(text: string, fontSize: number, lineWidth: number): number {
  const wordLengths = (text.match(CASED_WORD) ?? []).map((word) => word.length);
  const longestWordWidth = Math.max(1, ...wordLengths) * fontSize * BOLD_LETTER_WIDTH;
  return Math.max(1, lineWidth / longestWordWidth);
}
