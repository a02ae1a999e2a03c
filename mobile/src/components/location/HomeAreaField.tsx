import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocate } from '../../hooks/useOrigin';
import { glass, radius, spacing } from '../../theme';
import { guessWhereabouts, homeAt, homeIn, homeTapped, type HomeArea } from '../../utils/homeArea';
import type { FieldProps } from '../form/FieldFrame';
import { PinPicker } from '../map/PinPicker';
import { Button, Inline, PinnedFontScale, SearchBox, Stack, Text } from '../ui';
import { CityResults } from './CityResults';

interface Props<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  /** Asks for the position as soon as it is shown empty. */
  asksAtOnce?: boolean;
}

const CITY_SPAN_KM = 30;
const COUNTRY_SPAN_KM = 900;

/** Holds a `HomeArea`, set by the current position, a city or a pin. Its map takes the room that is left. */
export function HomeAreaField<Values extends FieldValues>({ control, name, asksAtOnce }: Props<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const home = field.value as HomeArea | null;
  const { locate, isLocating, problem, clearProblem } = useLocate();
  const [start] = useState(() => home?.homePoint ?? guessWhereabouts());
  const [search, setSearch] = useState('');
  const [searchesDone, setSearchesDone] = useState(0);
  const shownSpanKm = useRef(home ? CITY_SPAN_KM : COUNTRY_SPAN_KM);
  const isAwaitingPosition = useRef(false);

  const selectHome = (chosen: HomeArea) => {
    isAwaitingPosition.current = false;
    field.onChange(chosen);
    clearProblem();
    setSearch('');
    setSearchesDone((count) => count + 1);
  };
  const selectCurrentPosition = async () => {
    isAwaitingPosition.current = true;
    const position = await locate();
    // A slow fix must not undo a choice that was made while it was awaited.
    if (position && isAwaitingPosition.current) selectHome(homeAt(position));
  };
  const onShown = useEffectEvent(() => asksAtOnce && !home && selectCurrentPosition());
  useEffect(() => void onShown(), []);

  return (
    <Stack gap={12} style={styles.field}>
      <PinnedFontScale>
        <SearchBox key={searchesDone} label={t('location.cities.search')} onSearch={setSearch} />
      </PinnedFontScale>
      {fieldState.error && (
        <Text role="alert" variant="small" tone="danger">
          {fieldState.error.message}
        </Text>
      )}
      {search ? (
        <CityResults search={search} onChoose={(city) => selectHome(homeIn(city))} />
      ) : (
        <>
          {!!problem && (
            <Text role="alert" variant="small" tone="muted">
              {problem}
            </Text>
          )}
          <View style={styles.card}>
            {/* The map captures scroll gestures, so a row below it is hard to reach on a short screen. */}
            <Inline wrap gap={0} justify="space-between" style={styles.caption}>
              <Text aria-live="polite" variant="strong" tone={home ? 'text' : 'muted'} style={styles.label}>
                {home ? home.homeLabel || t('location.homeArea.unnamed') : t('location.homeArea.unset')}
              </Text>
              <Button
                small
                variant="ghost"
                icon="locate"
                label={t('location.position')}
                busy={isLocating}
                onPress={selectCurrentPosition}
              />
            </Inline>
            <PinPicker
              label={t('location.homeArea.map')}
              start={start}
              value={home?.homePoint}
              spanKm={home ? CITY_SPAN_KM : COUNTRY_SPAN_KM}
              onViewChange={({ spanKm }) => (shownSpanKm.current = spanKm)}
              onChange={(point) => selectHome(homeTapped(point, shownSpanKm.current))}
            />
          </View>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  card: { ...glass, flexGrow: 1, overflow: 'hidden', borderRadius: radius.md },
  caption: { padding: spacing.xs },
  label: { paddingHorizontal: 12, paddingVertical: spacing.sm },
});
