import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { signOut } from '../../hooks/useAuth';
import { showMenu } from '../../store/dialogStore';

/** Offers sign-out and account deletion during profile set-up, where Settings is not reachable. */
export function AccountMenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('ownData.accountOptions');
  const openMenu = () =>
    showMenu(label, [
      { label: t('auth.signOut.action'), icon: 'log-out', onPress: signOut },
      {
        label: t('account.requestDeletion'),
        icon: 'trash',
        destructive: true,
        onPress: () => navigation.navigate('DeleteAccount'),
      },
    ]);
  return <IconButton icon="ellipsis-horizontal" label={label} onPress={openMenu} />;
}
