import { useReducer } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { DtoForm } from '../../hooks/useDtoForm';
import { Screen, Scroll, type ScreenFrameProps } from '../layout';
import { Button, Note, Text, type ButtonProps } from '../ui';
import { SubmitLockContext } from './submitLock';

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
  const [lockCount, changeLockCount] = useReducer((count: number, delta: number) => count + delta, 0);
  const hasFaults = Object.keys(form.formState.errors).length > 0;
  useAnnouncement(hasFaults ? t('common.checkFields') : form.generalFault);

  function submitForm() {
    // On Android, a screen that mounts while the keyboard is open receives no keyboard event and cannot avoid it.
    Keyboard.dismiss();
    form.save();
  }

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
          <Button
            writes
            {...submit}
            disabled={submit.disabled || lockCount > 0}
            busy={form.isSaving}
            onPress={submitForm}
          />
        </>
      }
    >
      <SubmitLockContext value={changeLockCount}>
        <Scroll isLocked={form.isSaving}>{children}</Scroll>
      </SubmitLockContext>
    </Screen>
  );
}
