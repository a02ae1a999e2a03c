import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentSession } from '../../store/sessionStore';
import { toast } from '../../utils/toast';

/** A new sign-in changes the screens by itself. Confirming the account that is already signed in does not. */
export function useLeaveIfConfirmed(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openedAs] = useState(currentSession()?.userId);
  return () => {
    if (currentSession()?.userId !== openedAs) return;
    toast.done(t('auth.confirmed'));
    navigation.goBack();
  };
}
