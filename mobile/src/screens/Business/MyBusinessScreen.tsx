import { useTranslation } from 'react-i18next';
import { PagedList, Screen } from '../../components/layout';
import { Fab, Row, RowGroup } from '../../components/ui';
import { useMyBusinesses } from '../../hooks/useBusinesses';
import { dotted } from '../../utils/format';
import type { ScreenProps } from '../../utils/routes';

export function MyBusinessScreen({ navigation }: ScreenProps<'MyBusiness'>) {
  const { t } = useTranslation();
  const create = {
    label: t('businesses.create'),
    writes: true,
    onPress: () => navigation.navigate('BusinessForm'),
  };
  return (
    <Screen title={t('businesses.mine')}>
      <PagedList
        list={useMyBusinesses()}
        renderItem={({ id, name, category, venue }) => (
          <RowGroup>
            <Row
              icon="storefront"
              tone="business"
              label={name}
              note={dotted(t(`businesses.categories.${category}`), venue?.name)}
              onPress={() => navigation.navigate('BusinessProfile', { id })}
            />
          </RowGroup>
        )}
        empty={{
          icon: 'storefront',
          tone: 'business',
          title: t('businesses.empty.title'),
          text: t('businesses.empty.text'),
          actions: [create],
        }}
      />
      <Fab {...create} />
    </Screen>
  );
}
