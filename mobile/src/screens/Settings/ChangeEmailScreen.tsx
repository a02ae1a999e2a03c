import { ChangeEmailDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { Text } from '../../components/ui';
import { useRequestEmailChange } from '../../hooks/useCredentials';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { ScreenProps } from '../../utils/routes';
import { getCredentialDefaults, getIdentityProof, IdentityProof } from './IdentityProof';

export function ChangeEmailScreen({ navigation, route }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const { me, newEmail } = route.params;
  const form = useDtoForm({
    dto: ChangeEmailDto,
    defaults: getCredentialDefaults(me, newEmail),
    toInput: (values) => ({ ...getIdentityProof(values), email: values.newValue }),
    check: ({ newValue }) => ({
      newValue: newValue.trim().toLowerCase() === me.email && t('account.email.unchanged'),
    }),
    shownAt: { email: 'newValue' },
    submit: useRequestEmailChange().submit,
    onSaved: (_, { email }) => navigation.replace('ConfirmEmail', { me, newEmail: email }),
  });
  return (
    <FormScreen title={t('account.email.title')} form={form} submit={{ label: t('account.email.send') }}>
      <Text tone="muted">{t('account.email.lead', { email: me.email })}</Text>
      <TextField control={form.control} name="newValue" kind="email" label={t('account.email.label')} />
      <IdentityProof form={form} me={me} />
    </FormScreen>
  );
}
