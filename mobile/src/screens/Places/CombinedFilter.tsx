import { TABLE_KINDS, type VenueFilter } from '@cuetown/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SectionLabel, Sheet, Stack, useGameOptions, type Option } from '../../components/ui';
import { venueFilters } from '../../hooks/useVenues';
import { dotted } from '../../utils/format';
import { useVenueTypeOptions } from './useVenueTypeOptions';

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

/** One chip for the `tableKind` and `gameType` filters. If `isCompact`, it also sets `type` and shows only a count. */
export function CombinedFilter({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { type, tableKind, gameType } = venueFilters.useValues();
  const typeOptions = useVenueTypeOptions();
  const gameOptions = useGameOptions();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(isCompact ? 'venues.filters.title' : 'venues.filters.tablesAndGames');
  const activeLabels = [
    isCompact && type && t(`venues.types.${type}`),
    tableKind && t(`venues.kinds.${tableKind}`),
    gameType && t(`common.games.${gameType}`),
  ].filter(Boolean);
  const isActive = activeLabels.length > 0;
  const activeText = isCompact ? String(activeLabels.length) : dotted(...activeLabels);
  const inactiveText = isCompact ? title : t('venues.filters.tables');
  const applyFilter = (filter: VenueFilter) => {
    setIsOpen(false);
    venueFilters.set(filter);
  };
  return (
    <>
      <Chip
        role="button"
        label={isActive ? `${title}: ${dotted(...activeLabels)}` : title}
        icon={isCompact && isActive ? 'options' : undefined}
        text={isActive ? activeText : inactiveText}
        selected={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Stack gap="md">
            {isCompact && (
              <OptionGroup
                title={t('venues.filters.type')}
                options={[{ value: undefined, label: t('venues.filters.anyType') }, ...typeOptions]}
                value={type}
                onChange={(value) => applyFilter({ type: value })}
              />
            )}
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
