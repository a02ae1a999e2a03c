import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="trash"
      tone="danger"
      label={t('account.requestDeletion')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
