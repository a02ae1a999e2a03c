import { RADII_KM, SKILLS, type RadiusKm } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { NearbyPlayerCard } from '../../components/cards/NearbyPlayerCard';
import { PagedList, Toolbar } from '../../components/layout';
import {
  Button,
  Chip,
  ChipRow,
  FilterChip,
  GameFilter,
  IconButton,
  RadiusFilter,
  SearchBox,
} from '../../components/ui';
import { shareLink } from '../../hooks/shareLink';
import { playerFilters, useNearbyPlayers } from '../../hooks/usePlayers';
import { useMe } from '../../hooks/useProfile';
import { formatKm } from '../../utils/format';

/** The width that a chip for each radius and the search button need on one row, at the default font scale. */
const RADIUS_ROW_WIDTH = 380;

const setRadius = (radiusKm: RadiusKm) => playerFilters.set({ radiusKm });

function RadiusChips({ value }: { value: RadiusKm }) {
  const { width, fontScale } = useWindowDimensions();
  if (width < RADIUS_ROW_WIDTH * fontScale) return <RadiusFilter value={value} onChange={setRadius} />;
  return RADII_KM.map((km) => (
    <Chip key={km} role="radio" label={formatKm(km)} selected={km === value} onPress={() => setRadius(km)} />
  ));
}

export function PlayersPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: me } = useMe();
  const filters = playerFilters.useValues();
  const [name, setName] = useState<string>();
  const players = useNearbyPlayers(filters, name ?? '');
  const isSearching = name !== undefined;
  const isFiltered = !!(filters.gameType || filters.skill || filters.upForGame || name);
  const clearFilters = () => {
    playerFilters.set({ ...playerFilters.defaults, radiusKm: filters.radiusKm });
    setName(undefined);
  };
  const canOfferGame = filters.upForGame && !!me && !me.upForGame;
  const offerAction = {
    label: t('profile.offer.start'),
    writes: true,
    onPress: () => navigation.navigate('UpForGame'),
  };
  const inviteAction = me && {
    label: t('players.empty.invite'),
    onPress: () => shareLink('player', me.id, me.displayName),
  };

  return (
    <>
      <Toolbar>
        <ChipRow>
          <RadiusChips value={filters.radiusKm} />
          <IconButton
            plain
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'players.closeSearch' : 'players.search')}
            onPress={() => setName(isSearching ? undefined : '')}
          />
          <GameFilter value={filters.gameType} onChange={(gameType) => playerFilters.set({ gameType })} />
          <FilterChip
            title={t('players.skill')}
            options={[
              { value: undefined, label: t('players.anySkill') },
              ...SKILLS.map((value) => ({ value, label: t(`common.skills.${value}`) })),
            ]}
            value={filters.skill}
            onChange={(skill) => playerFilters.set({ skill })}
          />
          <Chip
            icon="flash"
            label={t('players.upForGame')}
            selected={filters.upForGame}
            onPress={() => playerFilters.set({ upForGame: !filters.upForGame })}
          />
        </ChipRow>
        {isSearching && <SearchBox autoFocus label={t('players.search')} onSearch={setName} />}
      </Toolbar>
      <PagedList
        list={players}
        header={
          canOfferGame &&
          players.items.length > 0 && <Button small variant="outline" icon="flash" {...offerAction} />
        }
        renderItem={(player) => <NearbyPlayerCard player={player} />}
        onWiden={setRadius}
        empty={{
          icon: 'people',
          title: t(isFiltered ? 'players.empty.filteredTitle' : 'players.empty.title'),
          text: t(isFiltered ? 'players.empty.filteredText' : 'players.empty.text'),
          actions: [
            isFiltered && { label: t('common.clearFilters'), onPress: clearFilters },
            canOfferGame ? offerAction : inviteAction,
          ],
        }}
      />
    </>
  );
}
