import { useTranslation } from 'react-i18next';
import type { DraftStatus } from '../../hooks/useDraft';
import { Button, Note } from '../ui';

export function SendingDraftNote() {
  const { t } = useTranslation();
  return <Note icon="cloud-upload" text={t('drafts.sending')} />;
}

/** Shows a draft's `status` above the list that the draft will be published to. */
export function DraftNote({ status, onResume }: { status: DraftStatus; onResume: () => unknown }) {
  const { t } = useTranslation();
  if (status === 'sending') return <SendingDraftNote />;
  return (
    <Note icon="create" text={t('drafts.stored')}>
      <Button small variant="glass" label={t('drafts.resume')} onPress={onResume} />
    </Note>
  );
}
