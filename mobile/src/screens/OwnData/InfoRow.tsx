import { StyleSheet } from 'react-native';
import { IconTile, Inline, Stack, Text, type IconName } from '../../components/ui';
import type { Tone } from '../../theme';

interface Props {
  icon: IconName;
  tone: Tone;
  label: string;
  note: string;
}

/** A non-interactive row of a `RowGroup`. */
export function InfoRow({ icon, tone, label, note }: Props) {
  return (
    <Inline accessible gap={12} align="flex-start" style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Stack grow gap={0}>
        <Text variant="strong">{label}</Text>
        <Text variant="small" tone="muted">
          {note}
        </Text>
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: 12 } });
