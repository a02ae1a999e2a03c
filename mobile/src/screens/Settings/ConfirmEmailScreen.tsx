import { ConfirmEmailDto } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import { Text } from '../../components/ui';
import { useConfirmEmailChange } from '../../hooks/useAuth';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useCanWrite } from '../../hooks/useSession';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';

export function ConfirmEmailScreen({ navigation, route }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const canWrite = useCanWrite();
  const form = useDtoForm({
    dto: ConfirmEmailDto,
    defaults: { code: '' },
    toInput: ({ code }) => ({ email, code }),
    submit: useConfirmEmailChange().submit,
    onSaved() {
      toast.done(t('account.email.done', { email }));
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
      <Text tone="muted">{t('account.email.confirmLead', { email })}</Text>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('auth.code.label')}
        hint={t('account.email.confirmHint')}
        autoFocus
        onSubmitEditing={canWrite ? form.save : undefined}
      />
    </FormScreen>
  );
}
