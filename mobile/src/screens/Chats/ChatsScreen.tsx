import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout';

export function ChatsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Chats')}>{null}</TabScreen>;
}
