import { POST_LIMITS } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/form';
import { IconButton, Inline, Note } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { DtoForm } from '../../hooks/useDtoForm';
import { useCanWrite } from '../../hooks/useSession';

export function CommentBox({ form }: { form: DtoForm<{ text: string }> }) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  useDiscardGuard(form.hasChanges && !form.isSaving, () => false);
  return (
    <>
      {!!form.generalFault && <Note tone="danger" text={form.generalFault} />}
      <Inline align="flex-start">
        <TextField
          grow
          control={form.control}
          name="text"
          label={t('posts.comments.add')}
          limit={POST_LIMITS.comment.max}
          onSubmitEditing={canWrite ? form.save : undefined}
        />
        <IconButton
          writes
          icon="send"
          tone="accent"
          label={t('posts.comments.send')}
          disabled={form.isSaving || !form.hasChanges}
          onPress={form.save}
          style={styles.send}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ send: { width: 52, height: 52, marginTop: 26 } });
