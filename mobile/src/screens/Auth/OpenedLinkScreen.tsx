import { VerifyEmailDto } from '@cuetown/contract';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, NewPasswordField } from '../../components/form';
import { Text } from '../../components/ui';
import { useVerifyEmail } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useMyId } from '../../hooks/useSession';
import type { ScreenProps } from '../../utils/routes';
import { useLeaveIfConfirmed } from './useLeaveIfConfirmed';

export function OpenedLinkScreen({ route }: ScreenProps<'OpenedLink'>) {
  const { t } = useTranslation();
  const { token, resetPassword } = route.params;
  const isSignedIn = !!useMyId();
  const form = useDtoForm({
    dto: VerifyEmailDto,
    defaults: { newPassword: '' },
    toInput: ({ newPassword }) => ({ token, newPassword: resetPassword ? newPassword : undefined }),
    submit: useVerifyEmail().submit,
    onSaved: useLeaveIfConfirmed(),
  });
  // Someone else's link must not swap a signed-in user's account unasked.
  const spendUnlessAsking = useEffectEvent(() => !resetPassword && !isSignedIn && form.save());
  useEffect(() => void spendUnlessAsking(), [token]);

  return (
    <FormScreen
      title={t(resetPassword ? 'auth.link.resetTitle' : 'auth.signIn')}
      form={form}
      submit={{ label: t('common.continue'), writes: false }}
      leavesFreely
    >
      <Text tone="muted">{t(isSignedIn ? 'auth.opened.signedInLead' : 'auth.opened.lead')}</Text>
      {resetPassword && <NewPasswordField control={form.control} name="newPassword" />}
    </FormScreen>
  );
}
