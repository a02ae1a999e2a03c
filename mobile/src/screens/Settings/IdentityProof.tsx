import type { IdentityProofDto, MyProfile } from '@cuetown/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form';
import { Button } from '../../components/ui';
import { useSendIdentityCode } from '../../hooks/useCredentials';
import type { DtoForm } from '../../hooks/useDtoForm';
import { toast } from '../../utils/toast';

type ProofMethod = 'password' | 'code';

interface CredentialValues {
  /** The new password or e-mail address. */
  newValue: string;
  proofMethod: ProofMethod;
  currentPassword: string;
  code: string;
}

export const getCredentialDefaults = (me: MyProfile, newValue = ''): CredentialValues => ({
  newValue,
  proofMethod: me.hasPassword ? 'password' : 'code',
  currentPassword: '',
  code: '',
});

export const getIdentityProof = ({
  proofMethod,
  code,
  currentPassword,
}: CredentialValues): IdentityProofDto => (proofMethod === 'code' ? { code } : { currentPassword });

/** Asks for the current password, or for a code that is e-mailed to `me.email`. */
export function IdentityProof({ form, me }: { form: DtoForm<CredentialValues>; me: MyProfile }) {
  const { t } = useTranslation();
  const { control } = form;
  const proofMethod = useWatch({ control, name: 'proofMethod' });
  const codeRequest = useSendIdentityCode();
  const [isCodeSent, setIsCodeSent] = useState(false);

  function selectMethod(method: ProofMethod) {
    form.setValue('proofMethod', method);
    form.clearErrors(['currentPassword', 'code']);
  }

  const sendCode = () =>
    codeRequest.run(undefined, () => {
      setIsCodeSent(true);
      selectMethod('code');
      toast.done(t('account.proof.sent'));
    });

  const renderSendButton = (label: string) => (
    <Button
      small
      writes
      variant="glass"
      icon="mail-outline"
      label={label}
      busy={codeRequest.isPending}
      onPress={sendCode}
    />
  );

  if (proofMethod === 'password')
    return (
      <>
        <TextField
          key="password"
          control={control}
          name="currentPassword"
          kind="password"
          label={t('account.proof.current')}
        />
        {renderSendButton(t('account.proof.useCode'))}
      </>
    );

  return (
    <>
      <TextField
        key="code"
        control={control}
        name="code"
        kind="code"
        label={t('auth.code.label')}
        hint={t(isCodeSent ? 'account.proof.codeSentHint' : 'account.proof.codeHint', { email: me.email })}
      />
      {renderSendButton(t(isCodeSent ? 'account.proof.resendCode' : 'account.proof.sendCode'))}
      {me.hasPassword && (
        <Button
          small
          variant="ghost"
          label={t('account.proof.usePassword')}
          onPress={() => selectMethod('password')}
        />
      )}
    </>
  );
}
