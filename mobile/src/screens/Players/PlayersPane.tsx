import { RADII_KM, SKILLS } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyPlayerCard } from '../../components/cards/NearbyPlayerCard';
import { PagedList, Toolbar } from '../../components/layout';
import { Button, Chip, ChipRow, FilterChip, GameFilter, IconButton, SearchBox } from '../../components/ui';
import { shareLink } from '../../hooks/shareLink';
import { playerFilters, useNearbyPlayers } from '../../hooks/usePlayers';
import { useMe } from '../../hooks/useProfile';
import { formatKm } from '../../utils/format';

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
          {RADII_KM.map((radiusKm) => (
            <Chip
              key={radiusKm}
              role="radio"
              label={formatKm(radiusKm)}
              selected={radiusKm === filters.radiusKm}
              onPress={() => playerFilters.set({ radiusKm })}
            />
          ))}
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
        onWiden={(radiusKm) => playerFilters.set({ radiusKm })}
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
