import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyPlayerCard } from '../../components/cards/NearbyPlayerCard';
import { PagedList, Toolbar } from '../../components/layout';
import {
  Button,
  IconButton,
  Inline,
  PinnedFontScale,
  SearchBox,
  Stack,
  useIsLargeText,
} from '../../components/ui';
import { shareLink } from '../../hooks/shareLink';
import { playerFilters, useNearbyPlayers, type PlayerFilterValues } from '../../hooks/usePlayers';
import { useMe } from '../../hooks/useProfile';
import { getActiveOffer } from '../../utils/playerText';
import { PlayerFilters } from './PlayerFilters';

function getEmptyReason({ gameType, skill, upForGame }: PlayerFilterValues, searchText?: string) {
  if (gameType || skill || searchText) return 'noMatch';
  return upForGame ? 'noOffers' : 'noPlayers';
}

export function PlayersPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { data: me } = useMe();
  const filters = playerFilters.useValues();
  const [searchText, setSearchText] = useState<string>();
  const players = useNearbyPlayers(filters, searchText ?? '');
  const isSearching = searchText !== undefined;
  const emptyReason = getEmptyReason(filters, searchText);

  const closeSearch = () => setSearchText(undefined);
  const clearFilters = () => {
    playerFilters.set({ ...playerFilters.defaults, radiusKm: filters.radiusKm });
    closeSearch();
  };
  const canOfferGame = filters.upForGame && !!me && !getActiveOffer(me);
  const offerAction = {
    label: t('profile.offer.start'),
    writes: true,
    onPress: () => navigation.navigate('UpForGame'),
  };
  const inviteAction = me && {
    label: t('players.empty.invite'),
    onPress: () => shareLink('player', me.id, me.displayName),
  };

  // With the keyboard open or at a large font scale, pinned chips would leave no height for the list.
  const areFiltersPinned = !isSearching && !isLargeText;
  const filterChips = <PlayerFilters onOpenSearch={isSearching ? undefined : () => setSearchText('')} />;
  const hasOfferButton = canOfferGame && players.items.length > 0;
  const listHeader = (!areFiltersPinned || hasOfferButton) && (
    <Stack>
      {!areFiltersPinned && <PinnedFontScale>{filterChips}</PinnedFontScale>}
      {hasOfferButton && <Button small variant="outline" icon="flash" {...offerAction} />}
    </Stack>
  );

  return (
    <>
      {areFiltersPinned && <Toolbar>{filterChips}</Toolbar>}
      {isSearching && (
        <Toolbar>
          <Inline>
            <Stack grow>
              <SearchBox autoFocus label={t('players.search')} onSearch={setSearchText} />
            </Stack>
            <IconButton icon="close" label={t('players.closeSearch')} onPress={closeSearch} />
          </Inline>
        </Toolbar>
      )}
      <PagedList
        list={players}
        header={listHeader}
        renderItem={(player) => <NearbyPlayerCard player={player} />}
        onWiden={(radiusKm) => playerFilters.set({ radiusKm })}
        empty={{
          icon: 'people',
          title: t(`players.empty.${emptyReason}.title`),
          text: t(`players.empty.${emptyReason}.text`),
          actions: [
            canOfferGame && offerAction,
            emptyReason !== 'noPlayers' && { label: t('common.clearFilters'), onPress: clearFilters },
            !canOfferGame && inviteAction,
          ],
        }}
      />
    </>
  );
}
