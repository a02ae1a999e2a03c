import { RADII_KM, SKILLS, type RadiusKm } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  FilterChip,
  GameFilter,
  IconButton,
  Inline,
  RadiusFilter,
  Stack,
  useWindowMetrics,
} from '../../components/ui';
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
  const { width, fontScale } = useWindowMetrics();
  const hasRadiusRow = width >= RADIUS_ROW_WIDTH * fontScale;
  const gameFilter = (
    <GameFilter value={filters.gameType} onChange={(gameType) => playerFilters.set({ gameType })} />
  );
  return (
    <Stack gap={0}>
      <Inline align="flex-start">
        <Stack grow>
          <ChipRow>
            {hasRadiusRow ? (
              <RadiusChips value={filters.radiusKm} />
            ) : (
              <RadiusFilter value={filters.radiusKm} onChange={setRadius} />
            )}
            {!hasRadiusRow && gameFilter}
          </ChipRow>
        </Stack>
        {onOpenSearch && <IconButton icon="search" label={t('players.search')} onPress={onOpenSearch} />}
      </Inline>
      <ChipRow>
        {hasRadiusRow && gameFilter}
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
    </Stack>
  );
}
