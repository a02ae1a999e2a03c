import { AUTH_LIMITS, PasswordSignInDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { Button, Stack, Text } from '../../components/ui';
import { usePasswordSignIn } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import { refusalWith } from '../../utils/failure';
import type { ScreenProps } from '../../utils/routes';
import { Consent } from './Consent';

export function PasswordScreen({ navigation, route }: ScreenProps<'Password'>) {
  const { t } = useTranslation();
  const { mode } = route.params;
  const isNew = mode === 'signUp';
  const form = useDtoForm({
    dto: PasswordSignInDto,
    defaults: { email: '', password: '' },
    toInput: (values) => ({ ...values, mode }),
    submit: usePasswordSignIn().submit,
  });
  const goByMail = (resetPassword: boolean) =>
    navigation.navigate('EmailLink', { email: form.getValues('email'), resetPassword });
  const switchToSignIn = () => {
    form.clearErrors();
    navigation.setParams({ mode: 'signIn' });
  };

  return (
    <FormScreen title={t(`auth.${mode}`)} form={form} submit={{ label: t(`auth.${mode}`) }} leavesFreely>
      <Text tone="muted">{t(`auth.lead.${mode}`)}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind={isNew ? 'newPassword' : 'password'}
        label={t('auth.password')}
        hint={isNew ? t('auth.passwordHint', { count: AUTH_LIMITS.password.min }) : undefined}
        onSubmitEditing={form.save}
      />
      <Stack>
        {isNew && refusalWith('email_taken', form.failure) && (
          <Button small variant="outline" label={t('auth.signInInstead')} onPress={switchToSignIn} />
        )}
        <Button
          small
          variant="glass"
          icon="mail-outline"
          label={t('auth.useLink')}
          onPress={() => goByMail(false)}
        />
        {!isNew && <Button small variant="ghost" label={t('auth.forgot')} onPress={() => goByMail(true)} />}
      </Stack>
      {isNew && <Consent />}
    </FormScreen>
  );
}
