import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TOUCH_TARGET } from '../../theme';
import { IconButton, Inline, PinnedFontScale, Stack, Text } from '../ui';
import { Backdrop } from './Backdrop';
import { useScrollToFocusedInput } from './keyboard';
import { StatusBanner } from './StatusBanner';

/** Keeps a title of about 25 characters within its two lines at a width of 320 pt. */
const TITLE_MAX_FONT_SCALE = 1.25;

export interface ScreenFrameProps {
  title: string;
  /** An `IconButton` at the header's right. */
  action?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
  /** A `Scroll`, a `PagedList`, or anything else that fills the room. */
  children: ReactNode;
}

/** A screen that was opened from another. */
export function Screen({ title, action, footer, onBack, children }: ScreenFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Backdrop bottomInset={bottom}>
      <PinnedFontScale>
        <Inline style={styles.header}>
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
          />
          <Text
            role="heading"
            variant="subheading"
            centred
            numberOfLines={2}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            style={styles.fill}
          >
            {title}
          </Text>
          <Inline style={styles.action}>{action}</Inline>
        </Inline>
        <StatusBanner />
      </PinnedFontScale>
      <View style={[styles.fill, { marginBottom: bottom }]}>
        <View style={styles.fill}>{children}</View>
        {!!footer && (
          <Stack style={styles.footer}>
            <PinnedFontScale>{footer}</PinnedFontScale>
          </Stack>
        )}
      </View>
    </Backdrop>
  );
}

/** Scrolls the enclosing `Scroll` until `view` is at its top. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | null>(null);

/** A screen's padded, scrolling content. With `isLocked`, it still scrolls but its children receive no touches. */
export function Scroll({ isLocked, children }: { isLocked?: boolean; children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportProps = useScrollToFocusedInput(scrollViewRef, contentRef);
  const scrollToView = useCallback((view: View | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_, top) =>
      scrollViewRef.current?.scrollTo({ y: top - spacing.sm }),
    );
  }, []);
  return (
    <ScrollView
      {...viewportProps}
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContainer}
    >
      <View ref={contentRef} style={[styles.scroll, isLocked && styles.locked]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

/** Segments, chips or a search box, which stay in place above a list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return (
    <Stack gap="xs" style={styles.toolbar}>
      <PinnedFontScale>{children}</PinnedFontScale>
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.md, paddingVertical: 12 },
  action: { minWidth: TOUCH_TARGET },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 12 },
  scrollContainer: { flexGrow: 1 },
  scroll: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  locked: { pointerEvents: 'box-only' },
  toolbar: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
