import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { glass, radius, TOUCH_TARGET, type Tone } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable, type ActionProps } from './Touchable';

interface Props extends ActionProps {
  icon: IconName;
  tone?: Tone;
  /** Without the glass square. */
  plain?: boolean;
  unread?: number;
}

export function IconButton({ icon, tone, plain, unread = 0, label, style, ...action }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      {...action}
      label={unread ? t('common.withUnread', { label, count: unread }) : label}
      style={[styles.button, !plain && glass, style]}
    >
      <Icon name={icon} tone={tone} />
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
