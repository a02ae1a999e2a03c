import { SectionLabel, Stack, Text } from '../ui';

/** User-written text under a label. Renders nothing if `text` is empty. */
export function TextSection({ label, text }: { label: string; text: string }) {
  if (!text) return null;
  return (
    <Stack gap="xs">
      <SectionLabel>{label}</SectionLabel>
      <Text selectable>{text}</Text>
    </Stack>
  );
}
