import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline, useIsReadOnly } from '../../hooks/useSession';
import { colors, radius, spacing, tint } from '../../theme';
import { Icon, Inline, Text } from '../ui';

/** Says why nothing can be created right now. */
export function StatusBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isReadOnly = useIsReadOnly();
  if (isOnline && !isReadOnly) return null;
  const reason = isOnline ? 'suspended' : 'offline';
  return (
    <Inline role="alert" wrap justify="center" gap={6} style={styles.banner}>
      <Icon name={isOnline ? 'lock-closed' : 'cloud-offline'} size={14} tone="warning" />
      <Text variant="captionStrong" tone="warning">
        {t(`common.${reason}.title`)}
      </Text>
      <Text variant="caption">{t(`common.${reason}.note`)}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: tint(colors.warning, 0.14),
  },
});
