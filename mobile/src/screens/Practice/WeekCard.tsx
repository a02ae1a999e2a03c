import type { PracticeWeek } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { CardTitle } from '../../components/cards/CardLayout';
import { Card, ProgressBar, Stack, Text } from '../../components/ui';
import { describeWeekOf } from '../../utils/weeks';

export function WeekCard({ week, mostMinutes }: { week: PracticeWeek; mostMinutes: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap={0}>
        <CardTitle title={describeWeekOf(week.id)} figure={t('practice.minutes', { count: week.minutes })} />
        <Text variant="small" tone="muted">
          {t('practice.sessions', { count: week.sessionCount })}
        </Text>
      </Stack>
      <ProgressBar fraction={week.minutes / mostMinutes} label={t('practice.againstBest')} />
    </Card>
  );
}
