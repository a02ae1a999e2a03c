import { LISTING_CATEGORIES, type Listing } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingCard } from '../../components/cards/ListingCard';
import { PagedList, TabScreen, Toolbar } from '../../components/layout';
import { ChipRow, Fab, FilterChip, RadiusFilter, Segments, type ActionProps } from '../../components/ui';
import { marketFilters, useMarket, useMyListings } from '../../hooks/useListings';

const PANES = ['browse', 'mine'] as const;

const grid = { columns: 2, renderItem: (listing: Listing) => <ListingCard listing={listing} /> };

export function MarketScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pane, setPane] = useState<(typeof PANES)[number]>('browse');
  const sell = {
    label: t('listings.empty.action'),
    writes: true,
    onPress: () => navigation.navigate('ListingForm'),
  };
  return (
    <TabScreen title={t('common.tabs.Market')}>
      <Toolbar>
        <Segments
          options={PANES.map((value) => ({ value, label: t(`listings.panes.${value}`) }))}
          value={pane}
          onChange={setPane}
        />
      </Toolbar>
      {pane === 'browse' ? <Browse sell={sell} /> : <Mine sell={sell} />}
      <Fab label={t('listings.create')} onPress={sell.onPress} />
    </TabScreen>
  );
}

function Browse({ sell }: { sell: ActionProps }) {
  const { t } = useTranslation();
  const filters = marketFilters.useValues();
  const setRadius = (radiusKm: typeof filters.radiusKm) => marketFilters.set({ radiusKm });
  const setCategory = (category?: typeof filters.category) => marketFilters.set({ category });
  return (
    <>
      <Toolbar>
        <ChipRow>
          <RadiusFilter value={filters.radiusKm} onChange={setRadius} />
          <FilterChip
            title={t('listings.category')}
            options={[
              { value: undefined, label: t('listings.anyCategory') },
              ...LISTING_CATEGORIES.map((value) => ({ value, label: t(`listings.categories.${value}`) })),
            ]}
            value={filters.category}
            onChange={setCategory}
          />
        </ChipRow>
      </Toolbar>
      <PagedList
        {...grid}
        list={useMarket(filters)}
        onWiden={setRadius}
        empty={{
          icon: 'pricetags',
          title: t(filters.category ? 'listings.empty.filteredTitle' : 'listings.empty.title'),
          text: t(filters.category ? 'listings.empty.filteredText' : 'listings.empty.text'),
          actions: [
            filters.category && { label: t('common.clearFilters'), onPress: () => setCategory() },
            sell,
          ],
        }}
      />
    </>
  );
}

function Mine({ sell }: { sell: ActionProps }) {
  const { t } = useTranslation();
  return (
    <PagedList
      {...grid}
      list={useMyListings()}
      empty={{
        icon: 'pricetags',
        title: t('listings.empty.mineTitle'),
        text: t('listings.empty.mineText'),
        actions: [sell],
      }}
    />
  );
}
