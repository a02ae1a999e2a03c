import { LISTING_CATEGORIES, type Listing } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListingCard } from '../../components/cards/ListingCard';
import { DraftNote } from '../../components/form/DraftNote';
import { PagedList, TabScreen, Toolbar } from '../../components/layout';
import { ChipRow, Fab, FilterChip, RadiusFilter, Segments, type ActionProps } from '../../components/ui';
import { useDraftStatus } from '../../hooks/useDraft';
import { marketFilters, useMarket, useMyListings } from '../../hooks/useListings';
import { LISTING_DRAFT_NAME } from '../../store/draftStore';

const PANES = ['browse', 'mine'] as const;

const grid = { columns: 2, renderItem: (listing: Listing) => <ListingCard listing={listing} /> };

export function MarketScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pane, setPane] = useState<(typeof PANES)[number]>('browse');
  const Pane = pane === 'browse' ? Browse : Mine;
  const draftStatus = useDraftStatus(LISTING_DRAFT_NAME);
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
      <Pane sell={sell} header={draftStatus && <DraftNote status={draftStatus} onResume={sell.onPress} />} />
      <Fab label={t('listings.create')} onPress={sell.onPress} />
    </TabScreen>
  );
}

interface PaneProps {
  sell: ActionProps;
  header: ReactNode;
}

function Browse({ sell, header }: PaneProps) {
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
        header={header}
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

function Mine({ sell, header }: PaneProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      {...grid}
      header={header}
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
