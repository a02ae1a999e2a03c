import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, type View } from 'react-native';
import { colors, glass, radius, spacing } from '../../theme';
import { ScrollToViewContext } from '../layout/Screen';
import { Icon, Stack, Text, Touchable, useIsLargeText, type IconName } from '../ui';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FrameProps {
  label: string;
  hint?: string;
  fault?: string;
  /** `field.ref` of a control without a text input. The form's focus on an invalid field then scrolls to this frame. */
  fieldRef?: Ref<{ focus: () => void }>;
}

/** A label above a control, and its fault or hint below. */
export function FieldFrame({ label, hint, fault, fieldRef, children }: FrameProps & { children: ReactNode }) {
  const frameRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollToView?.(frameRef.current) }));
  return (
    <Stack ref={frameRef} gap={6}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      {fault ? (
        <Text role="alert" variant="small" tone="danger">
          {fault}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

/** A field whose value is chosen somewhere else: in a picker, or on another screen. */
export function ChooserField({
  value,
  placeholder,
  icon,
  onPress,
  ...frame
}: FrameProps & { value?: string; placeholder: string; icon: IconName; onPress: () => void }) {
  const isLargeText = useIsLargeText();
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${value || placeholder}`}
        onPress={onPress}
        style={[styles.chooser, !!frame.fault && styles.faulty]}
      >
        {!isLargeText && <Icon name={icon} size={18} tone="accent" />}
        <Text tone={value ? 'text' : 'muted'}>{value || placeholder}</Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chooser: {
    ...glass,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
  faulty: { borderColor: colors.danger },
});
