import { ChangeEmailDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { Text } from '../../components/ui';
import { useRequestEmailChange } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { ScreenProps } from '../../utils/routes';
import { credentialDefaults, IdentityProof, proofIn } from './IdentityProof';

export function ChangeEmailScreen({ navigation, route }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const { me } = route.params;
  const form = useDtoForm({
    dto: ChangeEmailDto,
    defaults: credentialDefaults(me),
    toInput: (values) => ({ ...proofIn(values), email: values.value }),
    shownAt: { email: 'value' },
    submit: useRequestEmailChange().submit,
    onSaved: (_, { email }) => navigation.replace('ConfirmEmail', { email }),
  });
  return (
    <FormScreen title={t('auth.email')} form={form} submit={{ label: t('account.email.send') }}>
      <Text tone="muted">{t('account.email.lead', { email: me.email })}</Text>
      <TextField control={form.control} name="value" kind="email" label={t('account.email.label')} />
      <IdentityProof control={form.control} email={me.email} />
    </FormScreen>
  );
}
