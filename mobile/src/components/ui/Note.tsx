import type { ReactNode } from 'react';
import { colors, tint, type Tone } from '../../theme';
import { Card } from './Card';
import { useIsLargeText } from './fontScale';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons under the text. */
  children?: ReactNode;
}

/** A sentence that should not be missed, on a tinted card. */
export function Note({
  text,
  tone = 'info',
  icon = tone === 'info' ? 'information-circle' : 'alert-circle',
  children,
}: Props) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={{ backgroundColor: tint(colors[tone], 0.1), borderColor: tint(colors[tone], 0.3) }}>
      <Inline align="flex-start">
        {!isLargeText && <Icon name={icon} tone={tone} />}
        <Text role={tone === 'danger' ? 'alert' : undefined} variant="small">
          {text}
        </Text>
      </Inline>
      {children}
    </Card>
  );
}
