import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Linking, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing, TOUCH_TARGET } from '../../theme';
import { PinnedFontScale } from './fontScale';
import { IconButton } from './IconButton';
import { useHideSheetBackground } from './SheetBackground';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  /** Set to false if `children` contains a virtualized list, which must not be nested in a `ScrollView`. */
  scrollable?: boolean;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** An incoming link opens another screen, which the sheet would cover. */
function useCloseOnIncomingLink(onClose: () => void): void {
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => closeSheet());
    return () => subscription.remove();
  }, []);
}

/** A panel over the bottom of the screen, shown for as long as it is rendered. */
export function Sheet({ title, onClose, scrollable = true, footer, children }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useHideSheetBackground();
  useCloseOnIncomingLink(onClose);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.frame}
        contentContainerStyle={styles.panel}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: bottom + spacing.md }]}
        >
          <Inline justify="space-between">
            <PinnedFontScale>
              <Text role="heading" variant="subheading" numberOfLines={5} reservedWidth={TOUCH_TARGET}>
                {title}
              </Text>
            </PinnedFontScale>
            <IconButton plain icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
          </Inline>
          {scrollable ? <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView> : children}
          <PinnedFontScale>{footer}</PinnedFontScale>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { top: spacing.sm, justifyContent: 'flex-end', marginBottom: 0 },
  panel: {
    // On iOS, Paper applies this to an inner view, where a lower percentage would clip the panel's own content.
    maxHeight: '100%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  content: { flexShrink: 1, gap: spacing.xs, padding: spacing.md },
});
