import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SendBox } from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { DtoForm } from '../../hooks/useDtoForm';

export function CommentBox({ form }: { form: DtoForm<{ text: string }> }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'text' });
  useDiscardGuard(form.hasChanges && !form.isSaving, () => false);
  const errorMessage = fieldState.error?.message ?? form.generalFault;
  return (
    <SendBox
      ref={ref}
      label={t('posts.comments.add')}
      value={value}
      onChangeText={onChange}
      errorMessage={form.hasChanges ? errorMessage : undefined}
      sendAction={{
        label: t('posts.comments.send'),
        busy: form.isSaving,
        disabled: !form.hasChanges,
        onPress: form.save,
      }}
    />
  );
}
