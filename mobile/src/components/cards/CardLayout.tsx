import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack, Text, useIsLargeText } from '../ui';

/** Places `picture` beside the content, or above it if the text is large. */
export function CardBody({ picture, children }: { picture: ReactNode; children: ReactNode }) {
  if (useIsLargeText())
    return (
      <Stack>
        <Inline>{picture}</Inline>
        {children}
      </Stack>
    );
  return (
    <Inline gap={12} align="flex-start">
      {picture}
      <Stack grow>{children}</Stack>
    </Inline>
  );
}

interface TitleProps {
  title: string;
  variant?: 'strong' | 'subheading';
  /** A short value, such as a distance or a duration. */
  figure: string | false;
}

/** Places `figure` at the end of the title's first line, or under the title if the text is large. */
export function CardTitle({ title, variant = 'strong', figure }: TitleProps) {
  const isLargeText = useIsLargeText();
  return (
    <Inline wrap={isLargeText} align="baseline" justify="space-between" style={styles.row}>
      <Text variant={variant} numberOfLines={isLargeText ? 3 : 2}>
        {title}
      </Text>
      {!!figure && (
        <Text variant="smallStrong" tone="accent" style={styles.figure}>
          {figure}
        </Text>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, figure: { flexShrink: 0 } });
