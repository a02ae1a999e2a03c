import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tint, type Tone } from '../../theme';
import { Card } from './Card';
import { useIsLargeText } from './fontScale';
import { Icon, IconTile, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type ActionProps } from './Touchable';

const SWITCH_WIDTH = 48;
const ROW_PADDING = { paddingHorizontal: 14, paddingVertical: 10 };

interface RowLook {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** A second line. */
  note?: string;
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" tone="muted">
      {children}
    </Text>
  );
}

/** Rows in one card, under a small label. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <Stack>
      {!!title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.group}>
        {/* `Children.map` preserves each row's key, so a row keeps its state when another is removed. */}
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </Stack>
  );
}

/** Gives other content in a `RowGroup`, such as a `Byline`, the padding of a row. */
export function RowCell({ children }: { children: ReactNode }) {
  return <View style={ROW_PADDING}>{children}</View>;
}

export function Divider() {
  return <View style={styles.divider} />;
}

/** Large text takes the icon's width, and moves `value` under the label. */
function RowContent({ label, icon, tone, note, value }: RowLook & { value?: string }) {
  const isLargeText = useIsLargeText();
  const valueText = !!value && (
    <Text variant="small" tone="muted" numberOfLines={2} style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  return (
    <>
      {!isLargeText && <IconTile name={icon} tone={tone} />}
      <Stack gap={0} style={styles.words}>
        <Text variant="strong" tone={tone === 'danger' ? tone : 'text'} reservedWidth={SWITCH_WIDTH}>
          {label}
        </Text>
        {isLargeText && valueText}
        {!!note && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
      </Stack>
      {!isLargeText && valueText}
    </>
  );
}

export function Row({
  label,
  icon,
  tone,
  note,
  value,
  hasChevron = true,
  style,
  ...action
}: RowLook & ActionProps & { value?: string; hasChevron?: boolean }) {
  return (
    <Touchable
      {...action}
      label={[label, value, note].filter(Boolean).join(', ')}
      style={[styles.row, style]}
    >
      <RowContent label={label} icon={icon} tone={tone} note={note} value={value} />
      {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Touchable>
  );
}

/** A non-interactive row of a `RowGroup`. */
export function InfoRow(props: RowLook) {
  return (
    <View accessible style={[styles.row, styles.infoRow]}>
      <RowContent {...props} />
    </View>
  );
}

interface SwitchRowProps extends RowLook, Pick<ActionProps, 'writes' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit and is spoken once. */
export function SwitchRow({ value, onChange, writes, disabled, ...look }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={look.label}
      accessibilityHint={look.note}
      writes={writes}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...look} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.glass },
  row: {
    ...ROW_PADDING,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  infoRow: { alignItems: 'flex-start', paddingVertical: 12 },
  words: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '40%', textAlign: 'right', marginRight: -spacing.xs },
  track: {
    width: SWITCH_WIDTH,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: tint(colors.muted, 0.5),
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentDeep },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.text },
});
