import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from '../../utils/toast';
import { Row } from '../ui';

export function ContactRow({ address }: { address: string }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="mail"
      tone="info"
      label={t('auth.contact')}
      note={address}
      onPress={() => Linking.openURL(`mailto:${address}`).catch(toast.failed)}
    />
  );
}
