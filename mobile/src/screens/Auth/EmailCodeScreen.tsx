import { AUTH_LIMITS, VerifyEmailDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, NewPasswordField, TextField } from '../../components/form';
import { Button, Text } from '../../components/ui';
import { useSendLink, useVerifyEmail } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { useLeaveIfConfirmed } from './useLeaveIfConfirmed';

export function EmailCodeScreen({ route: { params } }: ScreenProps<'EmailCode'>) {
  const { t } = useTranslation();
  const { email, resetPassword } = params;
  const resend = useSendLink();
  const form = useDtoForm({
    dto: VerifyEmailDto,
    defaults: { code: '', newPassword: '' },
    toInput: ({ code, newPassword }) => ({
      email,
      code,
      newPassword: resetPassword ? newPassword : undefined,
    }),
    submit: useVerifyEmail().submit,
    onSaved: useLeaveIfConfirmed(resetPassword),
  });
  return (
    <FormScreen
      title={t('auth.code.title')}
      form={form}
      submit={{ label: t('common.continue') }}
      leavesFreely
    >
      <Text tone="muted">{t('auth.code.lead', { email, minutes: String(AUTH_LIMITS.codeMinutes) })}</Text>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('auth.code.label')}
        autoFocus
        onSubmitEditing={form.save}
      />
      {resetPassword && <NewPasswordField control={form.control} name="newPassword" />}
      <Button
        small
        writes
        variant="ghost"
        label={t('auth.code.resend')}
        busy={resend.isPending}
        onPress={() => resend.run(params, () => toast.done(t('auth.code.sent')))}
      />
    </FormScreen>
  );
}
