import { RADII_KM, type GameType, type RadiusKm } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { formatKm } from '../../utils/format';
import { FilterChip } from './FilterChip';
import { useGameOptions } from './GameTags';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function GameFilter(props: Props<GameType | undefined>) {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('common.game')}
      options={[{ value: undefined, label: t('common.anyGame') }, ...useGameOptions()]}
      {...props}
    />
  );
}

export function RadiusFilter(props: Props<RadiusKm>) {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('common.radius')}
      options={RADII_KM.map((km) => ({ value: km, label: formatKm(km) }))}
      {...props}
    />
  );
}
