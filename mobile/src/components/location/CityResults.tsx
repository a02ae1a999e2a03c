import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { searchCities, type City } from '../../utils/cities';
import { EmptyState, Row, RowGroup, Stack, Text } from '../ui';

export function CityResults({ search, onChoose }: { search: string; onChoose: (city: City) => void }) {
  const { t } = useTranslation();
  const cities = useMemo(() => searchCities(search), [search]);
  const choose = (city: City) => {
    Keyboard.dismiss();
    onChoose(city);
  };
  return (
    <Stack>
      {cities.length === 0 ? (
        <EmptyState icon="search" title={t('location.cities.none')} text={t('location.cities.noneText')} />
      ) : (
        <RowGroup>
          {cities.map((city) => (
            <Row
              key={city.id}
              icon="business"
              label={city.name}
              note={city.area}
              onPress={() => choose(city)}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="caption" tone="muted" centred>
        {t('location.cities.credit')}
      </Text>
    </Stack>
  );
}
