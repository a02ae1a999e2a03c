import { RADII_KM, SKILLS, type RadiusKm } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip, ChipRow, FilterChip, GameFilter, IconButton, RadiusFilter } from '../../components/ui';
import { playerFilters } from '../../hooks/usePlayers';
import { formatKm } from '../../utils/format';

/** The width that a chip for each radius and the search button need on one row, at the default font scale. */
const RADIUS_ROW_WIDTH = 380;

const setRadius = (radiusKm: RadiusKm) => playerFilters.set({ radiusKm });

function RadiusChips({ value }: { value: RadiusKm }) {
  return RADII_KM.map((km) => (
    <Chip key={km} role="radio" label={formatKm(km)} selected={km === value} onPress={() => setRadius(km)} />
  ));
}

/** The filter chips. The search button is shown only if `onOpenSearch` is given. */
export function PlayerFilters({ onOpenSearch }: { onOpenSearch?: () => void }) {
  const { t } = useTranslation();
  const filters = playerFilters.useValues();
  const { width, fontScale } = useWindowDimensions();
  const hasRadiusRow = width >= RADIUS_ROW_WIDTH * fontScale;
  const searchButton = onOpenSearch && (
    <IconButton
      icon="search"
      label={t('players.search')}
      onPress={onOpenSearch}
      style={styles.searchButton}
    />
  );
  return (
    <ChipRow>
      {hasRadiusRow ? (
        <>
          <RadiusChips value={filters.radiusKm} />
          {searchButton}
        </>
      ) : (
        <RadiusFilter value={filters.radiusKm} onChange={setRadius} />
      )}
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
      {!hasRadiusRow && searchButton}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ searchButton: { marginLeft: 'auto' } });
