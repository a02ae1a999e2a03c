import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export function EventsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Events')}>{null}</TabScreen>;
}
