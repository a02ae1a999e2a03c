import { EditProfileDto, type MyProfile } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { NotLoaded, Screen, Scroll } from '../../components/layout';
import { HomeAreaField } from '../../components/location/HomeAreaField';
import { Text } from '../../components/ui';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useEditProfile, useMe } from '../../hooks/useProfile';
import { toast } from '../../utils/toast';

function HomeAreaForm({ me: { homePoint, homeLabel } }: { me: MyProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useDtoForm({
    dto: EditProfileDto,
    defaults: { home: { homePoint, homeLabel } },
    toInput: ({ home }) => home,
    submit: useEditProfile().submit,
    onSaved() {
      toast.done(t('location.homeArea.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t('location.home')}
      form={form}
      submit={{ label: t('common.save'), disabled: !form.hasChanges }}
    >
      <Text variant="small" tone="muted">
        {t('location.homeArea.privacy')}
      </Text>
      <HomeAreaField control={form.control} name="home" />
    </FormScreen>
  );
}

export function HomeAreaScreen() {
  const { t } = useTranslation();
  const me = useMe();
  if (me.data) return <HomeAreaForm me={me.data} />;
  return (
    <Screen title={t('location.home')}>
      <Scroll>
        <NotLoaded query={me} />
      </Scroll>
    </Screen>
  );
}
