import type { Business } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { OwnerOptions } from '../../components/cards/OwnerOptions';
import { Loaded, Screen } from '../../components/layout';
import { deleteBusiness, useBusiness } from '../../hooks/useBusinesses';
import { useMyId } from '../../hooks/useSession';
import type { ScreenProps } from '../../utils/routes';
import { BusinessIntro } from './BusinessIntro';
import { BusinessNews } from './BusinessNews';

export function BusinessProfileScreen({ navigation, route }: ScreenProps<'BusinessProfile'>) {
  const { t } = useTranslation();
  const query = useBusiness(route.params.id);
  const isMine = query.data?.ownerId === useMyId();
  const optionsOf = (business: Business) => (
    <OwnerOptions
      kind="business"
      of={business}
      isMine={isMine}
      onEdit={() => navigation.navigate('BusinessForm', { business })}
      onDelete={() => deleteBusiness(business.id, () => navigation.goBack())}
    />
  );

  return (
    <Screen title={t('common.business')} action={query.data && optionsOf(query.data)}>
      <Loaded query={query}>
        {(business) => (
          <BusinessNews businessId={business.id} isMine={isMine} onReload={query.refetch}>
            <BusinessIntro business={business} isMine={isMine} />
          </BusinessNews>
        )}
      </Loaded>
    </Screen>
  );
}
