import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftStatus, type DraftValues } from '../../hooks/useDraft';
import type { DraftForm } from '../../hooks/useDraftForm';
import { Screen, Scroll } from '../layout';
import { IconButton, Text, type ButtonProps } from '../ui';
import { SendingDraftNote } from './DraftNote';
import { FormScreen } from './FormScreen';
import { UploadProgress } from './UploadProgress';

interface Props<Values extends DraftValues> {
  title: string;
  form: DraftForm<Values>;
  submit: Omit<ButtonProps, 'onPress'>;
  children: ReactNode;
}

/** A `FormScreen` for `useDraftForm`. Going back keeps the draft, and the header's button discards it. */
export function DraftFormScreen<Values extends DraftValues>({
  form,
  children,
  ...screenProps
}: Props<Values>) {
  const { t } = useTranslation();
  return (
    <FormScreen
      {...screenProps}
      leavesFreely
      form={form}
      action={
        form.isStored && (
          <IconButton icon="trash-outline" label={t('drafts.discard')} onPress={form.confirmDiscard} />
        )
      }
      footer={
        form.isStored ? (
          <Text variant="caption" tone="muted" centred>
            {t('drafts.kept')}
          </Text>
        ) : (
          <UploadProgress fraction={form.uploadProgress} />
        )
      }
    >
      {children}
    </FormScreen>
  );
}

/** Shown until `useInitialDraft` returns the form's values. */
export function PendingDraftScreen({ title, draftName }: { title: string; draftName: string }) {
  const isSending = useDraftStatus(draftName) === 'sending';
  return (
    <Screen title={title}>
      <Scroll>{isSending && <SendingDraftNote />}</Scroll>
    </Screen>
  );
}
