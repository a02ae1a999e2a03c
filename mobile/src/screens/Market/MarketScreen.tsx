import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export function MarketScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Market')}>{null}</TabScreen>;
}
