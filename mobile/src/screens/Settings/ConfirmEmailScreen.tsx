import { ConfirmEmailDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { Button, Text } from '../../components/ui';
import { useConfirmEmailChange } from '../../hooks/useCredentials';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useCanWrite } from '../../hooks/useSession';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';

export function ConfirmEmailScreen({ navigation, route }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { me, newEmail } = route.params;
  const canWrite = useCanWrite();
  const form = useDtoForm({
    dto: ConfirmEmailDto,
    defaults: { code: '' },
    toInput: ({ code }) => ({ email: newEmail, code }),
    submit: useConfirmEmailChange(me.id).submit,
    onSaved() {
      toast.done(t('account.email.done', { email: newEmail }));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t('auth.code.title')}
      form={form}
      submit={{ label: t('common.continue') }}
      leavesFreely
    >
      <Text tone="muted">{t('account.email.confirmLead', { email: newEmail })}</Text>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('auth.code.label')}
        hint={t('account.email.confirmHint')}
        autoFocus
        onSubmitEditing={canWrite ? form.save : undefined}
      />
      {/* The server requires a new identity proof for each code that it sends. */}
      <Button
        small
        writes
        variant="ghost"
        label={t('account.email.requestNewCode')}
        onPress={() => navigation.replace('ChangeEmail', { me, newEmail })}
      />
    </FormScreen>
  );
}
