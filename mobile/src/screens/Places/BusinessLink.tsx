import type { BusinessSummary } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/ui';

export function BusinessLink({ business: { id, name } }: { business: BusinessSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="storefront"
      tone="business"
      label={name}
      note={t('common.business')}
      onPress={() => navigation.navigate('BusinessProfile', { id })}
    />
  );
}
