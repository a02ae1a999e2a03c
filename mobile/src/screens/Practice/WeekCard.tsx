import type { PracticeWeek } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { Card, Inline, ProgressBar, Stack, Text } from '../../components/ui';
import { describeWeekOf } from '../../utils/weeks';

export function WeekCard({ week, mostMinutes }: { week: PracticeWeek; mostMinutes: number }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline align="flex-start">
        <Stack gap={0} grow>
          <Text variant="strong">{describeWeekOf(week.id)}</Text>
          <Text variant="small" tone="muted">
            {t('practice.sessions', { count: week.sessionCount })}
          </Text>
        </Stack>
        <Text variant="smallStrong" tone="accent">
          {t('practice.minutes', { count: week.minutes })}
        </Text>
      </Inline>
      <ProgressBar fraction={week.minutes / mostMinutes} label={t('practice.againstBest')} />
    </Card>
  );
}
