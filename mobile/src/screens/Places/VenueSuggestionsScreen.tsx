import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Row, RowGroup, Text } from '../../components/ui';
import { useVenueSuggestions } from '../../hooks/useVenues';
import { formatMetres } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';

export function VenueSuggestionsScreen({ navigation }: ScreenProps<'VenueSuggestions'>) {
  const { t } = useTranslation();
  const suggestions = useVenueSuggestions();
  return (
    <Screen
      title={t('venues.suggest.title')}
      footer={
        <Text variant="caption" tone="muted" centred>
          {t('venues.suggest.attribution')}
        </Text>
      }
    >
      <PagedList
        list={suggestions}
        header={
          suggestions.items.length > 0 && (
            <Text variant="small" tone="muted">
              {t('venues.suggest.intro')}
            </Text>
          )
        }
        renderItem={({ name, point, sourceOsmId, distanceMetres }) => (
          <RowGroup>
            <Row
              writes
              icon="add"
              label={name}
              note={formatMetres(distanceMetres)}
              onPress={() => navigation.navigate('AddVenue', { name, point, sourceOsmId })}
            />
          </RowGroup>
        )}
        empty={{
          icon: 'map',
          title: t('venues.suggest.emptyTitle'),
          text: t('venues.suggest.emptyText'),
          actions: [{ label: t('venues.add'), writes: true, onPress: () => navigation.replace('AddVenue') }],
        }}
      />
    </Screen>
  );
}
