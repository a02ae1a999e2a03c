import { ChangePasswordDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, NewPasswordField } from '../../components/form';
import { Text } from '../../components/ui';
import { useChangePassword } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { credentialDefaults, IdentityProof, proofIn } from './IdentityProof';

export function ChangePasswordScreen({ navigation, route }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { me } = route.params;
  const form = useDtoForm({
    dto: ChangePasswordDto,
    defaults: credentialDefaults(me),
    toInput: (values) => ({ ...proofIn(values), newPassword: values.value }),
    shownAt: { newPassword: 'value' },
    submit: useChangePassword().submit,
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
      <NewPasswordField control={form.control} name="value" />
      <IdentityProof control={form.control} email={me.email} />
    </FormScreen>
  );
}
