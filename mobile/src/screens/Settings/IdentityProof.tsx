import type { IdentityProofDto, MyProfile } from '@cuetown/contract';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import { Button } from '../../components/ui';
import { useSendIdentityCode } from '../../hooks/useAuth';
import { toast } from '../../utils/toast';

/** A form that changes one credential to `value`. */
interface CredentialValues {
  value: string;
  byCode: boolean;
  currentPassword: string;
  code: string;
}

export const credentialDefaults = (me: MyProfile): CredentialValues => ({
  value: '',
  byCode: !me.hasPassword,
  currentPassword: '',
  code: '',
});

export const proofIn = ({ byCode, code, currentPassword }: CredentialValues): IdentityProofDto =>
  byCode ? { code } : { currentPassword };

/** Asks for the current password, or for a fresh code in its place. */
export function IdentityProof({ control, email }: { control: Control<CredentialValues>; email: string }) {
  const { t } = useTranslation();
  const { field: byCode } = useController({ control, name: 'byCode' });
  const send = useSendIdentityCode();
  const sendCode = () =>
    send.run(undefined, () => {
      byCode.onChange(true);
      toast.done(t('account.proof.sent'));
    });
  return (
    <>
      {byCode.value ? (
        <TextField
          key="code"
          control={control}
          name="code"
          kind="code"
          label={t('auth.code.label')}
          hint={t('account.proof.codeHint', { email })}
        />
      ) : (
        <TextField
          key="password"
          control={control}
          name="currentPassword"
          kind="password"
          label={t('account.proof.current')}
        />
      )}
      <Button
        small
        writes
        variant="glass"
        icon="mail-outline"
        label={t(byCode.value ? 'account.proof.sendCode' : 'account.proof.useCode')}
        busy={send.isPending}
        onPress={sendCode}
      />
    </>
  );
}
