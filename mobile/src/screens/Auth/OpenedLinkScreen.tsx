import { VerifyEmailDto } from '@cuetown/contract';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, NewPasswordField } from '../../components/form';
import { Screen, Scroll } from '../../components/layout';
import { EmptyState, Note, Text } from '../../components/ui';
import { useVerifyEmail } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useMyId } from '../../hooks/useSession';
import { refusalWith } from '../../utils/failure';
import type { ScreenProps } from '../../utils/routes';
import { useLeaveIfConfirmed } from './useLeaveIfConfirmed';

/** Opening another link only changes `route.params`, so the key resets the form and its error. */
export function OpenedLinkScreen(props: ScreenProps<'OpenedLink'>) {
  return <LinkForm key={props.route.params.token} {...props} />;
}

function getLinkPurpose(resetPassword: boolean, isSignedIn: boolean) {
  if (resetPassword) return 'resetPassword';
  return isSignedIn ? 'confirmAddress' : 'signIn';
}

function LinkForm({ navigation, route }: ScreenProps<'OpenedLink'>) {
  const { t } = useTranslation();
  const { token, resetPassword } = route.params;
  const isSignedIn = !!useMyId();
  const form = useDtoForm({
    dto: VerifyEmailDto,
    defaults: { newPassword: '' },
    toInput: ({ newPassword }) => ({ token, newPassword: resetPassword ? newPassword : undefined }),
    submit: useVerifyEmail().submit,
    onSaved: useLeaveIfConfirmed(resetPassword),
  });
  // Someone else's link must not swap a signed-in user's account unasked.
  const spendUnlessAsking = useEffectEvent(() => !resetPassword && !isSignedIn && form.save());
  useEffect(() => void spendUnlessAsking(), []);

  const purpose = getLinkPurpose(resetPassword, isSignedIn);
  const title = t(`auth.opened.${purpose}.title`);
  const expiredError = refusalWith('link_expired', form.failure);
  if (expiredError) {
    const action = isSignedIn
      ? { label: t('common.close'), onPress: () => navigation.goBack() }
      : {
          label: t('auth.code.resend'),
          onPress: () => navigation.replace('EmailLink', { email: '', resetPassword }),
        };
    return (
      <Screen title={title}>
        <Scroll>
          <EmptyState
            icon="time"
            tone="warning"
            title={t('auth.opened.expired')}
            text={isSignedIn ? t('auth.opened.expiredWhileSignedIn') : expiredError.message}
            actions={[action]}
          />
        </Scroll>
      </Screen>
    );
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submit={{ label: t('common.continue'), writes: false }}
      leavesFreely
    >
      <Text tone="muted">{t(`auth.opened.${purpose}.lead`)}</Text>
      {isSignedIn && <Note text={t('auth.opened.switchesAccount')} />}
      {resetPassword && <NewPasswordField control={form.control} name="newPassword" />}
    </FormScreen>
  );
}
