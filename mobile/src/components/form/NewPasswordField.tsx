import { AUTH_LIMITS } from '@cuetown/contract';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

export function NewPasswordField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      kind="newPassword"
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { count: AUTH_LIMITS.password.min })}
    />
  );
}
