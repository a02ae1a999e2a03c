import { CreateTeamDto, TEAM_LIMITS } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { ChipsField, FormScreen, TextField } from '../../components/form';
import { VenueField } from '../../components/form/VenueField';
import { useGameOptions } from '../../components/ui';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useSaveTeam } from '../../hooks/useTeams';
import type { ScreenProps } from '../../utils/routes';

export function TeamFormScreen({ navigation, route }: ScreenProps<'TeamForm'>) {
  const { t } = useTranslation();
  const team = route.params?.team;
  const { name = '', gameTypes = [], homeVenue = null, description = '' } = team ?? {};
  const form = useDtoForm({
    dto: CreateTeamDto,
    defaults: { name, gameTypes, homeVenue, description },
    toInput: (values) => ({ ...values, homeVenueId: values.homeVenue?.id ?? null }),
    shownAt: { homeVenueId: 'homeVenue' },
    submit: useSaveTeam(team?.id).submit,
    onSaved: ({ id }) => (team ? navigation.goBack() : navigation.replace('TeamDetail', { id })),
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(team ? 'teams.edit' : 'teams.form.title')}
      form={form}
      submit={{ label: t(team ? 'common.save' : 'teams.form.submit') }}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('teams.form.name')}
        limit={TEAM_LIMITS.name.max}
      />
      <ChipsField
        control={control}
        name="gameTypes"
        label={t('teams.form.games')}
        hint={t('common.optional')}
        options={useGameOptions()}
      />
      <VenueField
        control={control}
        name="homeVenue"
        label={t('teams.form.homeVenue')}
        hint={t('common.optional')}
        clearable
      />
      <TextField
        control={control}
        name="description"
        kind="prose"
        label={t('teams.form.description')}
        hint={t('common.optional')}
        limit={TEAM_LIMITS.description.max}
      />
    </FormScreen>
  );
}
