import { TABLE_KINDS, type VenueFilter } from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SectionLabel, Sheet, Stack, useGameOptions, type Option } from '../../components/ui';
import { venueFilters } from '../../hooks/useVenues';
import { dotted } from '../../utils/format';

interface GroupProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function OptionGroup<Value>({ title, options, value, onChange }: GroupProps<Value>) {
  return (
    <Stack gap="xs">
      <SectionLabel>{title}</SectionLabel>
      <ChipRow>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={dotted(title, option.label)}
            text={option.label}
            picture={option.picture}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

/** `tableKind` and `gameType` share a chip, because a fourth chip does not fit in the toolbar's row. */
export function TablesAndGamesFilter() {
  const { t } = useTranslation();
  const { tableKind, gameType } = venueFilters.useValues();
  const gameOptions = useGameOptions();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('venues.filters.tablesAndGames');
  const selectionText = dotted(
    tableKind && t(`venues.kinds.${tableKind}`),
    gameType && t(`common.games.${gameType}`),
  );
  const applyFilter = (filter: VenueFilter) => {
    setIsOpen(false);
    venueFilters.set(filter);
  };
  return (
    <>
      <Chip
        role="button"
        label={selectionText ? `${title}: ${selectionText}` : title}
        text={selectionText || t('venues.filters.tables')}
        selected={!!selectionText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Stack gap="md">
            <OptionGroup
              title={t('venues.filters.tables')}
              options={[
                { value: undefined, label: t('venues.filters.anyTables') },
                ...TABLE_KINDS.map((value) => ({ value, label: t(`venues.kinds.${value}`) })),
              ]}
              value={tableKind}
              onChange={(value) => applyFilter({ tableKind: value })}
            />
            <OptionGroup
              title={t('common.game')}
              options={[{ value: undefined, label: t('common.anyGame') }, ...gameOptions]}
              value={gameType}
              onChange={(value) => applyFilter({ gameType: value })}
            />
          </Stack>
        </Sheet>
      )}
    </>
  );
}
