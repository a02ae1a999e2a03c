import { TONIGHT_COUNT_LIMIT } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardButton, Icon, Inline, SectionLabel, Stack, Text } from '../../components/ui';
import { refresh } from '../../hooks/cache';
import { eventFilters } from '../../hooks/useEvents';
import { useOpenTab } from '../../hooks/useOpenTab';
import { playerFilters } from '../../hooks/usePlayers';
import { useTonight } from '../../hooks/useTonight';
import { venueFilters } from '../../hooks/useVenues';
import { mapTab } from '../../store/filterStore';

/** Each tile sets its list to exactly what was counted. */
const TILES = [
  {
    name: 'playersUpForGame',
    icon: 'flash',
    tab: 'Map',
    resource: 'players',
    filter: () => {
      playerFilters.set({ ...playerFilters.defaults, upForGame: true });
      mapTab.set({ pane: 'players' });
    },
  },
  {
    name: 'eventsToday',
    icon: 'trophy',
    tab: 'Events',
    resource: 'events',
    filter: () => eventFilters.set({ ...eventFilters.defaults, day: 'today' }),
  },
  {
    name: 'placesOpen',
    icon: 'location',
    tab: 'Map',
    resource: 'venues',
    filter: () => {
      venueFilters.set({ ...venueFilters.defaults, openNow: true, view: 'list' });
      mapTab.set({ pane: 'places' });
    },
  },
] as const;

export function Tonight() {
  const { t } = useTranslation();
  const counts = useTonight();
  const openTab = useOpenTab();
  return (
    <Stack>
      <SectionLabel>{t('tonight.title')}</SectionLabel>
      <Inline align="stretch">
        {TILES.map(({ name, icon, tab, resource, filter }) => {
          const count = counts?.[name];
          const figure =
            count === undefined ? '–' : count < TONIGHT_COUNT_LIMIT ? count : `${TONIGHT_COUNT_LIMIT - 1}+`;
          const words = t(`tonight.${name}`, { count: count ?? 0 });
          const open = () => {
            filter();
            void refresh([resource]);
            openTab(tab);
          };
          return (
            <CardButton key={name} label={`${figure} ${words}`} onPress={open} style={styles.tile}>
              <Icon name={icon} size={18} tone="accent" />
              <Text variant="heading">{figure}</Text>
              <Text variant="caption" tone="muted">
                {words}
              </Text>
            </CardButton>
          );
        })}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 2 } });
