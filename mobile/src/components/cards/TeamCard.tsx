import type { TeamSummary } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../utils/format';
import { Avatar, CardButton, GameTags, Icon, Stack, Text } from '../ui';
import { CardBody } from './CardLayout';

export function TeamCard({ team }: { team: TeamSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, myStatus, requestCount } = team;
  const facts = dotted(t('teams.memberCount', { count: team.memberCount }), team.homeVenue?.name);
  const statusLabel = team.isCaptain ? t('teams.captain') : myStatus && t(`teams.status.${myStatus}`);
  const waiting = requestCount > 0 && t('teams.requestCount', { count: requestCount });
  const games = team.gameTypes.map((game) => t(`common.games.${game}`));
  return (
    <CardButton
      label={dotted(name, statusLabel, facts, ...games, waiting)}
      onPress={() => navigation.navigate('TeamDetail', { id })}
    >
      <CardBody picture={<Avatar name={name} size={48} />}>
        <Stack gap={0}>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {facts}
          </Text>
          {!!statusLabel && (
            <Text variant="smallStrong" tone={myStatus === 'active' ? 'accent' : 'info'}>
              {statusLabel}
            </Text>
          )}
        </Stack>

        <GameTags games={team.gameTypes} />
        {!!waiting && (
          <Text variant="small" tone="accent">
            <Icon name="person-add" size={13} tone="accent" /> {waiting}
          </Text>
        )}
      </CardBody>
    </CardButton>
  );
}
