import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, SectionLabel, Text } from '../../components/ui';
import { useThisWeek } from '../../hooks/usePractice';
import { colors, radius, spacing, tint } from '../../theme';
import { dotted } from '../../utils/format';

export function ThisWeek() {
  const { t } = useTranslation();
  const week = useThisWeek();
  return (
    <Card style={styles.card}>
      <SectionLabel>{t('practice.thisWeek')}</SectionLabel>
      <Text variant="hero" tone="accent" centred>
        {week ? t('practice.total', { count: week.minutes }) : t('practice.unknown')}
      </Text>
      <Text variant="small" tone="muted" centred>
        {dotted(week && t('practice.sessions', { count: week.sessionCount }), t('practice.weekDays'))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.lg,
    borderColor: tint(colors.accent, 0.3),
    backgroundColor: tint(colors.accent, 0.08),
  },
});
