import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export function FeedScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Feed')}>{null}</TabScreen>;
}
