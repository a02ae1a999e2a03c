import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentSession } from '../../store/sessionStore';
import { toast } from '../../utils/toast';

/** A change of `userId` replaces the navigation stack. Verifying the current account does not, so this closes the screen. */
export function useLeaveIfConfirmed(isPasswordReset: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openedAs] = useState(currentSession()?.userId);
  return () => {
    if (currentSession()?.userId !== openedAs) return;
    toast.done(t(isPasswordReset ? 'auth.confirmed.password' : 'auth.confirmed.address'));
    navigation.goBack();
  };
}
