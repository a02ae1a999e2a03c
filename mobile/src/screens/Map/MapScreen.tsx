import { useTranslation } from 'react-i18next';
import { TabScreen, Toolbar } from '../../components/layout';
import { Segments } from '../../components/ui';
import { MAP_PANES, mapTab } from '../../store/filterStore';
import { PlacesPane } from '../Places/PlacesPane';
import { PlayersPane } from '../Players/PlayersPane';
import { TeamsPane } from '../Teams/TeamsPane';

const PANES = { places: PlacesPane, players: PlayersPane, teams: TeamsPane };

export function MapScreen() {
  const { t } = useTranslation();
  const { pane, resetAt } = mapTab.useValues();
  const Pane = PANES[pane];
  return (
    <TabScreen title={t('common.tabs.Map')}>
      <Toolbar>
        <Segments
          options={MAP_PANES.map((value) => ({ value, label: t(`map.panes.${value}`) }))}
          value={pane}
          onChange={(chosen) => mapTab.set({ pane: chosen })}
        />
      </Toolbar>
      <Pane key={resetAt} />
    </TabScreen>
  );
}
