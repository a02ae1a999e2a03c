import { TONIGHT_COUNT_LIMIT, type Tonight as TonightCounts } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CardButton,
  Icon,
  Inline,
  SectionLabel,
  Stack,
  Text,
  useIsLargeText,
  type IconName,
} from '../../components/ui';
import { refresh } from '../../hooks/cache';
import { eventFilters } from '../../hooks/useEvents';
import { useOpenTab } from '../../hooks/useOpenTab';
import { playerFilters } from '../../hooks/usePlayers';
import { useTonight } from '../../hooks/useTonight';
import { venueFilters } from '../../hooks/useVenues';
import { resetMapPane } from '../../store/filterStore';

interface TileProps {
  name: keyof TonightCounts;
  icon: IconName;
  counts?: TonightCounts;
  onPress: () => void;
}

const formatCount = (count: number) =>
  count < TONIGHT_COUNT_LIMIT ? String(count) : `${TONIGHT_COUNT_LIMIT - 1}+`;

function Tile({ name, icon, counts, onPress }: TileProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const countText = counts && formatCount(counts[name]);
  const caption = t(`tonight.${name}`, { count: counts?.[name] ?? 0 });
  return (
    <CardButton
      label={countText ? `${countText} ${caption}` : caption}
      onPress={onPress}
      style={isLargeText ? styles.row : styles.tile}
    >
      <Icon name={icon} size={18} tone="accent" />
      <Text variant="heading">{countText ?? '–'}</Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </CardButton>
  );
}

/** Each tile replaces its list's remembered filters with the ones that `GET /tonight` counts by. */
export function Tonight() {
  const { t } = useTranslation();
  const counts = useTonight();
  const TileGroup = useIsLargeText() ? Stack : Inline;
  const openTab = useOpenTab();

  function openPlayers() {
    playerFilters.set({ ...playerFilters.defaults, upForGame: true });
    resetMapPane('players');
    void refresh(['players']);
    openTab('Map');
  }

  function openEvents() {
    eventFilters.set({ ...eventFilters.defaults, day: 'today' });
    void refresh(['events']);
    openTab('Events');
  }

  function openVenues() {
    venueFilters.set({ ...venueFilters.defaults, openNow: true, view: 'list' });
    resetMapPane('places');
    void refresh(['venues']);
    openTab('Map');
  }

  return (
    <Stack>
      <SectionLabel>{t('tonight.title')}</SectionLabel>
      <TileGroup align="stretch">
        <Tile name="playersUpForGame" icon="flash" counts={counts} onPress={openPlayers} />
        <Tile name="eventsToday" icon="trophy" counts={counts} onPress={openEvents} />
        <Tile name="placesOpen" icon="location" counts={counts} onPress={openVenues} />
      </TileGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
