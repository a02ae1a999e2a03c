import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Scroll, Toolbar } from '../../components/layout';
import { CityResults } from '../../components/location/CityResults';
import { IconTile, Note, SearchBox, SectionLabel, Stack, Text } from '../../components/ui';
import { ChoiceCard } from '../../components/ui/ChoiceCard';
import { useLocate } from '../../hooks/useOrigin';
import { useMe } from '../../hooks/useProfile';
import { browse, usePlaceStore, type Place } from '../../store/placeStore';
import type { ScreenProps } from '../../utils/routes';

export function ChoosePlaceScreen({ navigation }: ScreenProps<'ChoosePlace'>) {
  const { t } = useTranslation();
  const { place, recentCities } = usePlaceStore();
  const { data: me } = useMe();
  const { locate, isLocating, problem } = useLocate();
  const [search, setSearch] = useState('');

  const choose = (chosen: Place) => {
    // A fix can come after the player chose something else, or left.
    if (!navigation.isFocused()) return;
    browse(chosen);
    navigation.goBack();
  };

  return (
    <Screen title={t('location.choose.title')}>
      <Toolbar>
        <SearchBox label={t('location.cities.search')} onSearch={setSearch} />
      </Toolbar>
      <Scroll>
        {search ? (
          <CityResults search={search} onChoose={(city) => choose({ kind: 'city', city })} />
        ) : (
          <>
            <Stack>
              <ChoiceCard
                role="radio"
                label={t('location.position')}
                note={t(isLocating ? 'location.locating' : 'location.choose.positionNote')}
                picture={<IconTile name="locate" />}
                selected={place.kind === 'position'}
                onPress={async () => (await locate()) && choose({ kind: 'position' })}
              />
              {!!problem && <Note tone="warning" text={problem} />}
              <ChoiceCard
                role="radio"
                label={t('location.choose.home')}
                note={me?.homeLabel}
                picture={<IconTile name="home" />}
                selected={place.kind === 'home'}
                onPress={() => choose({ kind: 'home' })}
              />
            </Stack>
            {recentCities.length > 0 && (
              <Stack>
                <SectionLabel>{t('location.choose.recent')}</SectionLabel>
                {recentCities.map((city) => (
                  <ChoiceCard
                    key={city.id}
                    role="radio"
                    label={city.name}
                    note={city.area}
                    picture={<IconTile name="time" tone="info" />}
                    selected={place.kind === 'city' && place.city.id === city.id}
                    onPress={() => choose({ kind: 'city', city })}
                  />
                ))}
              </Stack>
            )}
            <Text variant="small" tone="muted" centred>
              {t('location.choose.effect')}
            </Text>
          </>
        )}
      </Scroll>
    </Screen>
  );
}
