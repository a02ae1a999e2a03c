import { EditProfileDto, PROFILE_LIMITS, SKILLS, WEEKDAYS } from '@cuetown/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, FormScreen, SelectField, TextField } from '../../components/form';
import { ProfilePhotoField } from '../../components/form/ProfilePhotoField';
import { RowGroup, useGameOptions } from '../../components/ui';
import { useDtoForm } from '../../hooks/useDtoForm';
import { photoUrlFor, useEditProfile, useMe } from '../../hooks/useProfile';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { DiscoverableRow } from './DiscoverableRow';
import { HomeAreaRow } from './HomeAreaRow';

export function EditProfileScreen({ navigation, route: { params } }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const { data: me = params.me } = useMe();
  const { displayName, bio, gameTypes, skill, rating, playDays, photoUrl } = params.me;
  const edit = useEditProfile();
  const form = useDtoForm({
    dto: EditProfileDto,
    defaults: { displayName, bio, gameTypes, skill, rating, playDays, photo: photoUrl },
    shownAt: { photoUrl: 'photo' },
    submit: async (dto, { photo }) =>
      edit.submit(photo === photoUrl ? dto : { ...dto, photoUrl: await photoUrlFor(photo) }),
    onSaved() {
      toast.done(t('profile.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t('profile.edit')} form={form} submit={{ label: t('common.save') }}>
      <ProfilePhotoField
        control={control}
        name="photo"
        displayName={useWatch({ control, name: 'displayName' })}
      />
      <TextField
        control={control}
        name="displayName"
        kind="name"
        label={t('profile.fields.name')}
        limit={PROFILE_LIMITS.displayName.max}
      />
      <TextField
        control={control}
        name="bio"
        kind="prose"
        label={t('profile.fields.bio')}
        hint={t('profile.fields.bioHint')}
        limit={PROFILE_LIMITS.bio.max}
      />
      <ChipsField
        control={control}
        name="gameTypes"
        label={t('profile.fields.games')}
        options={useGameOptions()}
      />
      <SelectField
        control={control}
        name="skill"
        label={t('profile.fields.skill')}
        options={SKILLS.map((value) => ({ value, label: t(`common.skills.${value}`) }))}
      />
      <TextField
        control={control}
        name="rating"
        label={t('profile.fields.rating')}
        hint={t('profile.fields.ratingHint')}
        limit={PROFILE_LIMITS.rating.max}
      />
      <ChipsField
        control={control}
        name="playDays"
        label={t('profile.fields.days')}
        options={WEEKDAYS.map((value) => ({ value, label: t(`common.weekdays.${value}`) }))}
      />
      <RowGroup title={t('profile.savedAtOnce')}>
        <HomeAreaRow me={me} />
        <DiscoverableRow me={me} />
      </RowGroup>
    </FormScreen>
  );
}
