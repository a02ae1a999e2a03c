import type { PracticeSession } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { CardBody, CardTitle } from '../../components/cards/CardLayout';
import { Ball, CardButton, Icon, Inline, Stack, Text } from '../../components/ui';
import { deletePractice } from '../../hooks/usePractice';
import { i18n } from '../../i18n';
import { showMenu } from '../../store/dialogStore';
import { dotted, formatDay } from '../../utils/format';

function describeShots({ potted, attempts }: PracticeSession): string | false {
  if (potted === null) return !!attempts && i18n.t('practice.attempts', { count: attempts });
  if (!attempts) return i18n.t('practice.potted', { count: potted });
  return i18n.t('practice.pottedOf', { potted, attempts, percent: Math.floor((100 * potted) / attempts) });
}

export function SessionCard({ session }: { session: PracticeSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const game = t(`common.games.${session.gameType}`);
  const day = formatDay(DateTime.fromISO(session.date));
  const minutes = t('practice.minutes', { count: session.minutes });
  const shots = describeShots(session);
  const openMenu = () =>
    showMenu(dotted(game, day, minutes), [
      {
        label: t('practice.edit'),
        icon: 'create',
        writes: true,
        onPress: () => navigation.navigate('PracticeForm', { session }),
      },
      {
        label: t('practice.delete.action'),
        icon: 'trash',
        writes: true,
        destructive: true,
        onPress: () => deletePractice(session),
      },
    ]);
  return (
    <CardButton label={dotted(game, day, minutes, session.drillNote, shots)} onPress={openMenu}>
      <CardBody picture={<Ball game={session.gameType} size={40} />}>
        <Stack gap={0}>
          <Inline align="flex-start">
            <Stack grow>
              <CardTitle title={game} figure={minutes} />
            </Stack>
            <Icon name="ellipsis-horizontal" tone="muted" />
          </Inline>
          <Text variant="small" tone="muted">
            {day}
          </Text>
        </Stack>
      </CardBody>
      {!!session.drillNote && <Text variant="small">{session.drillNote}</Text>}
      {!!shots && (
        <Text variant="small" tone="muted">
          {shots}
        </Text>
      )}
    </CardButton>
  );
}
