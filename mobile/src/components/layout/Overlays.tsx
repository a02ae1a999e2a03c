import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useDialogStore, type MenuItem, type Question } from '../../store/dialogStore';
import { colors, glass, radius, spacing } from '../../theme';
import type { ToastAction, ToastType } from '../../utils/toast';
import { Button, FAB_CLEARANCE, Icon, Inline, PinnedFontScale, Row, Sheet, Stack, Text } from '../ui';
import { useKeyboardHeight } from './keyboard';

const TAB_BAR_HEIGHT = 60;

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', tone: 'accent' },
  info: { name: 'information-circle', tone: 'info' },
  error: { name: 'alert-circle', tone: 'danger' },
} as const;

function renderToast({
  type,
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>) {
  if (!isVisible) return null;
  const act = () => {
    hide();
    action?.onPress();
  };
  return (
    <Inline role="status" style={styles.toast}>
      <Icon {...TOAST_ICONS[type as ToastType]} />
      <PinnedFontScale>
        <Text variant="smallStrong" style={styles.toastText}>
          {text1}
        </Text>
        {action && <Button small variant="ghost" label={action.label} onPress={act} />}
      </PinnedFontScale>
    </Inline>
  );
}

function QuestionSheet({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (isConfirmed: boolean) => void;
}) {
  const { t } = useTranslation();
  const buttons = (
    <Stack>
      <Button
        variant={question.destructive ? 'danger' : 'gradient'}
        label={question.confirmLabel}
        onPress={() => onAnswer(true)}
      />
      {question.cancelLabel !== null && (
        <Button
          variant="glass"
          label={question.cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
      )}
    </Stack>
  );
  return (
    <Sheet title={question.title} footer={buttons} onClose={() => onAnswer(false)}>
      <Text tone="muted" style={styles.message}>
        {question.message}
      </Text>
    </Sheet>
  );
}

/** Draws what `confirm`, `showMenu` and `toast` ask for. */
export function Overlays() {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { question, menu } = useDialogStore();
  const closeMenu = (chosen?: MenuItem) => {
    useDialogStore.setState({ menu: undefined });
    chosen?.onPress();
  };
  return (
    <>
      {menu && (
        <Sheet title={menu.title} onClose={() => closeMenu()}>
          {menu.items.map((item, index) => (
            <Row
              key={index}
              label={item.label}
              icon={item.icon}
              writes={item.writes}
              hasChevron={false}
              tone={item.destructive ? 'danger' : 'accent'}
              onPress={() => closeMenu(item)}
              style={styles.menuItem}
            />
          ))}
        </Sheet>
      )}
      {question && <QuestionSheet question={question} onAnswer={question.answer} />}
      <Toast
        config={{ success: renderToast, info: renderToast, error: renderToast }}
        position="bottom"
        // The library's own keyboard avoidance works only on iOS.
        bottomOffset={bottom + Math.max(keyboardHeight, TAB_BAR_HEIGHT) + FAB_CLEARANCE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menuItem: { paddingHorizontal: 0 },
  message: { marginBottom: spacing.sm },
  toast: {
    ...glass,
    width: '92%',
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    backgroundColor: colors.header,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  toastText: { flexGrow: 1, paddingVertical: spacing.sm },
});
