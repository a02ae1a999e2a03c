import type { MyProfile } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui';

export function HomeAreaRow({ me }: { me: MyProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      writes
      icon="home"
      tone="info"
      label={t('profile.homeArea')}
      note={me.homeLabel}
      onPress={() => navigation.navigate('HomeArea')}
    />
  );
}
