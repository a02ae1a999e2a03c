import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, glass, radius, TOUCH_TARGET, type Tone } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type ActionProps } from './Touchable';

interface Props extends ActionProps {
  icon: IconName;
  tone?: Tone;
  /** Without the glass square. */
  plain?: boolean;
  unread?: number;
  busy?: boolean;
}

export function IconButton({
  icon,
  tone = 'text',
  plain,
  unread = 0,
  busy,
  disabled,
  label,
  style,
  ...action
}: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      {...action}
      aria-busy={busy}
      disabled={disabled || busy}
      label={unread ? t('common.withUnread', { label, count: unread }) : label}
      style={[styles.button, !plain && glass, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : <Icon name={icon} tone={tone} />}
      <CountBadge count={unread} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  badge: { position: 'absolute', top: -4, right: -4 },
});
