import { TEAM_LIMITS, type Team } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { OwnerOptions } from '../../components/cards/OwnerOptions';
import { TextSection } from '../../components/cards/TextSection';
import { VenueLink } from '../../components/cards/VenueLink';
import { Loaded, Screen } from '../../components/layout';
import { Avatar, GameTags, Note, RowGroup, Stack, Text } from '../../components/ui';
import { deleteTeam, useTeam } from '../../hooks/useTeams';
import type { ScreenProps } from '../../utils/routes';
import { JoinRequests } from './JoinRequests';
import { LinkedEvents } from './LinkedEvents';
import { MyStanding } from './MyStanding';
import { TeamRoster } from './TeamRoster';

export function TeamDetailScreen({ navigation, route }: ScreenProps<'TeamDetail'>) {
  const { t } = useTranslation();
  const query = useTeam(route.params.id);
  const optionsOf = (team: Team) => (
    <OwnerOptions
      kind="team"
      of={team}
      isMine={team.isCaptain}
      onEdit={() => navigation.navigate('TeamForm', { team })}
      onDelete={() => deleteTeam(team, () => navigation.goBack())}
    />
  );

  return (
    <Screen title={t('teams.title')} action={query.data && optionsOf(query.data)}>
      <Loaded query={query}>
        {(team) => (
          <LinkedEvents team={team} onReload={query.refetch}>
            <Stack align="center">
              <Avatar name={team.name} size={72} />
              <Text role="heading" variant="heading" centred>
                {team.name}
              </Text>
              <GameTags games={team.gameTypes} centred />
            </Stack>
            <MyStanding team={team} />
            {team.memberCount >= TEAM_LIMITS.members && <Note text={t('teams.full')} />}
            <JoinRequests team={team} />
            <TextSection label={t('teams.about')} text={team.description} />
            <TeamRoster team={team} />
            {team.homeVenue && (
              <RowGroup title={t('teams.form.homeVenue')}>
                <VenueLink venue={team.homeVenue} />
              </RowGroup>
            )}
          </LinkedEvents>
        )}
      </Loaded>
    </Screen>
  );
}
