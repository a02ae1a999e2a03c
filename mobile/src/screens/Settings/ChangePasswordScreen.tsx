import { ChangePasswordDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, NewPasswordField } from '../../components/form';
import { Text } from '../../components/ui';
import { useChangePassword } from '../../hooks/useCredentials';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { getCredentialDefaults, getIdentityProof, IdentityProof } from './IdentityProof';

export function ChangePasswordScreen({ navigation, route }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { me } = route.params;
  const form = useDtoForm({
    dto: ChangePasswordDto,
    defaults: getCredentialDefaults(me),
    toInput: (values) => ({ ...getIdentityProof(values), newPassword: values.newValue }),
    shownAt: { newPassword: 'newValue' },
    submit: useChangePassword(me.id).submit,
    onSaved() {
      toast.done(t('account.password.done'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t(me.hasPassword ? 'account.password.change' : 'account.password.set')}
      form={form}
      submit={{ label: t('common.save') }}
    >
      <Text tone="muted">{t('account.password.lead')}</Text>
      <NewPasswordField control={form.control} name="newValue" />
      <IdentityProof form={form} me={me} />
    </FormScreen>
  );
}
