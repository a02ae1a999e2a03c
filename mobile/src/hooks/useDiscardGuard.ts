import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, useDialogStore } from '../store/dialogStore';

function dismissQuestion(title: string): void {
  const { question } = useDialogStore.getState();
  if (question?.title === title) question.answer(false);
}

/** Asks before any way back (the button, a swipe, Android's key) throws away what was typed. */
export function useDiscardGuard(hasChanges: boolean, wasSaved: () => boolean, isSaving = false): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textKey = isSaving ? 'stillSaving' : 'discard';

  usePreventRemove(hasChanges, ({ data }) => {
    if (wasSaved()) return navigation.dispatch(data.action);
    void confirm({
      title: t(`common.${textKey}.title`),
      message: t(`common.${textKey}.message`),
      confirmLabel: t(`common.${textKey}.confirm`),
      cancelLabel: t(`common.${textKey}.cancel`),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  // The question about a pending request is obsolete once the request settles.
  useEffect(() => {
    if (isSaving) return () => dismissQuestion(t('common.stillSaving.title'));
  }, [isSaving, t]);
}
