import { EmailLinkDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { Text } from '../../components/ui';
import { useSendLink } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { ScreenProps } from '../../utils/routes';
import { Consent } from './Consent';

export function EmailLinkScreen({ navigation, route: { params } }: ScreenProps<'EmailLink'>) {
  const { t } = useTranslation();
  const { resetPassword } = params;
  const form = useDtoForm({
    dto: EmailLinkDto,
    defaults: params,
    submit: useSendLink().submit,
    onSaved: (_, { email }) => navigation.navigate('EmailCode', { email, resetPassword }),
  });
  return (
    <FormScreen
      title={t(resetPassword ? 'auth.link.resetTitle' : 'auth.link.title')}
      form={form}
      submit={{ label: t('auth.link.send') }}
      leavesFreely
    >
      <Text tone="muted">{t(resetPassword ? 'auth.link.resetLead' : 'auth.link.lead')}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        onSubmitEditing={form.save}
      />
      <Consent />
    </FormScreen>
  );
}
