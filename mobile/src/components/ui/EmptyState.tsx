import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  /** What to do next. The first is the main one. */
  actions?: (ButtonProps | false | undefined)[];
}

export function EmptyState({ icon, tone, title, text, actions = [] }: EmptyStateProps) {
  return (
    <Stack gap="md" style={styles.frame}>
      <Stack align="center">
        <IconTile name={icon} tone={tone} size={64} />
        <Text role="heading" variant="subheading" centred>
          {title}
        </Text>
        <Text variant="small" tone="muted" centred>
          {text}
        </Text>
      </Stack>
      <Stack>
        {actions
          .filter((action) => !!action)
          .map((action, index) => (
            <Button key={action.label} small variant={index === 0 ? 'gradient' : 'glass'} {...action} />
          ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
});
