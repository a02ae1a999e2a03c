import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, glass, glow, radius, spacing, tint, TOUCH_TARGET } from '../../theme';
import { AccentFill } from './AccentFill';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable, type ActionProps } from './Touchable';

const TONES = {
  gradient: 'onAccent',
  glass: 'text',
  outline: 'accent',
  ghost: 'accent',
  danger: 'danger',
} as const;

export interface ButtonProps extends ActionProps {
  variant?: keyof typeof TONES;
  icon?: IconName;
  small?: boolean;
  /** Shares a `ButtonRow` with its siblings: equally, or by label width if the text is large. */
  grow?: boolean;
  busy?: boolean;
}

export function Button({
  variant = 'gradient',
  icon,
  small,
  grow,
  busy,
  disabled,
  style,
  ...action
}: ButtonProps) {
  const tone = TONES[variant];
  const growStyle = useIsLargeText() ? styles.growFromContent : styles.growEqually;
  return (
    <Touchable
      {...action}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.base, styles[variant], small && styles.small, grow && growStyle, style]}
    >
      {variant === 'gradient' && <AccentFill borderRadius={radius.button} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <Text variant={small ? 'smallStrong' : 'strong'} tone={tone} centred>
        {action.label}
      </Text>
    </Touchable>
  );
}

/** Lays out `grow` buttons side by side, and wraps them if large text does not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  return (
    <Inline align="stretch" wrap={isLargeText}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
  growEqually: { flex: 1 },
  growFromContent: { flexGrow: 1, flexShrink: 1 },
  gradient: { ...glow, backgroundColor: colors.accent },
  glass,
  outline: { borderWidth: 1, borderColor: colors.accent },
  ghost: {},
  danger: {
    borderWidth: 1,
    borderColor: tint(colors.danger, 0.5),
    backgroundColor: tint(colors.danger, 0.1),
  },
});
