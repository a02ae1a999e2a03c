import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../store/dialogStore';

/** Asks before any way back (the button, a swipe, Android's key) throws away what was typed. */
export function useDiscardGuard(hasChanges: boolean, wasSaved: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    if (wasSaved()) return navigation.dispatch(data.action);
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}
