import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { DtoForm } from '../../hooks/useDtoForm';
import { Screen, Scroll, type ScreenFrameProps } from '../layout';
import { Button, Note, Text, type ButtonProps } from '../ui';

interface Props<Values extends FieldValues> extends ScreenFrameProps {
  form: DtoForm<Values>;
  submit: Omit<ButtonProps, 'onPress'>;
  /** For a form whose content is kept elsewhere, or is not worth a question. */
  leavesFreely?: boolean;
}

/** Fields above a pinned button, clear of the keyboard, with a question before changes are discarded. */
export function FormScreen<Values extends FieldValues>({
  form,
  submit,
  leavesFreely,
  footer,
  children,
  ...frame
}: Props<Values>) {
  const { t } = useTranslation();
  useDiscardGuard(form.hasChanges && !leavesFreely, form.wasSaved, form.isSaving);
  const hasFaults = Object.keys(form.formState.errors).length > 0;
  return (
    <Screen
      {...frame}
      footer={
        <>
          {!!form.generalFault && <Note tone="danger" text={form.generalFault} />}
          {hasFaults && (
            <Text variant="caption" tone="danger" centred>
              {t('common.checkFields')}
            </Text>
          )}
          {footer}
          <Button writes {...submit} busy={form.isSaving} onPress={form.save} />
        </>
      }
    >
      <Scroll>{children}</Scroll>
    </Screen>
  );
}
