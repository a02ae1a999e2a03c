import { useTranslation } from 'react-i18next';
import { mapTab } from '../store/filterStore';
import { useOpenTab } from './useOpenTab';

/** The action of an empty list that only other people can fill. */
export function useFindPlayers() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const onPress = () => {
    mapTab.set({ pane: 'players' });
    openTab('Map');
  };
  return { label: t('players.connections.find'), onPress };
}
