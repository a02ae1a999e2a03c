import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TabScreen, Toolbar } from '../../components/layout';
import { ChipRow, Fab, GameFilter, RadiusFilter, Segments } from '../../components/ui';
import { EVENT_LISTS, eventFilters } from '../../hooks/useEvents';
import { DayFilter, unlessPast } from './DayFilter';
import { MyEvents, NearbyEvents } from './EventLists';

export function EventsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remembered = eventFilters.useValues();
  const filters = { ...remembered, date: unlessPast(remembered.date) };
  const create = { label: t('events.create'), writes: true, onPress: () => navigation.navigate('EventForm') };
  return (
    <TabScreen title={t('common.tabs.Events')}>
      <Toolbar>
        <Segments
          options={EVENT_LISTS.map((value) => ({ value, label: t(`events.lists.${value}`) }))}
          value={filters.list}
          onChange={(list) => eventFilters.set({ list })}
        />
        {filters.list === 'nearby' && (
          <ChipRow>
            <RadiusFilter value={filters.radiusKm} onChange={(radiusKm) => eventFilters.set({ radiusKm })} />
            <DayFilter value={filters} onChange={eventFilters.set} />
            <GameFilter value={filters.gameType} onChange={(gameType) => eventFilters.set({ gameType })} />
          </ChipRow>
        )}
      </Toolbar>
      {filters.list === 'nearby' ? (
        <NearbyEvents filters={filters} create={create} />
      ) : (
        <MyEvents key={filters.list} which={filters.list} create={create} />
      )}
      <Fab {...create} />
    </TabScreen>
  );
}
