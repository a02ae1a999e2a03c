import type { Listing } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Byline } from '../../components/cards/Byline';
import { ListingStatusTag } from '../../components/cards/ListingCard';
import { Loaded, Screen, Scroll } from '../../components/layout';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Inline,
  Note,
  SectionLabel,
  Stack,
  Tag,
  Text,
} from '../../components/ui';
import { useStartConversation } from '../../hooks/useChats';
import { deleteListing, useEditListing, useListing } from '../../hooks/useListings';
import { useMyId } from '../../hooks/useSession';
import { dotted, formatDate, formatKm } from '../../utils/format';
import { formatPrice } from '../../utils/prices';
import type { ScreenProps } from '../../utils/routes';
import { toast } from '../../utils/toast';
import { ListingPhotos } from './ListingPhotos';

const isOffMarket = ({ status }: Listing) => status === 'sold' || status === 'removed';

export function ListingDetailScreen({ navigation, route }: ScreenProps<'ListingDetail'>) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useListing(id);
  const listing = query.data;
  const isMine = listing?.sellerId === useMyId();
  const action = isMine ? (
    <IconButton
      writes
      icon="trash-outline"
      label={t('listings.delete.action')}
      onPress={() => deleteListing(id, () => navigation.goBack())}
    />
  ) : (
    <IconButton
      writes
      icon="flag-outline"
      label={t('common.report')}
      onPress={() => navigation.navigate('Report', { targetKind: 'listing', targetId: id })}
    />
  );
  return (
    <Screen
      title={t('listings.title')}
      action={listing && action}
      footer={listing && (isMine ? <SellerButtons listing={listing} /> : <BuyerButton listing={listing} />)}
    >
      <Loaded query={query}>{(loaded) => <Details listing={loaded} isMine={isMine} />}</Loaded>
    </Screen>
  );
}

function Details({ listing, isMine }: { listing: Listing; isMine: boolean }) {
  const { t } = useTranslation();
  const distance = !isMine && t('players.away', { distance: formatKm(listing.distanceKm) });
  return (
    <Scroll>
      <ListingPhotos photos={listing.photos} />
      <Stack gap="xs">
        <Inline wrap>
          <Text variant="title" tone="accent">
            {formatPrice(listing)}
          </Text>
          <ListingStatusTag status={listing.status} />
        </Inline>
        <Text role="heading" variant="subheading">
          {listing.title}
        </Text>
        <Text variant="small" tone="muted">
          {dotted(distance, t('listings.listed', { date: formatDate(listing.createdAt) }))}
        </Text>
      </Stack>
      <Inline wrap>
        <Tag label={t(`listings.categories.${listing.category}`)} />
        <Tag label={t(`listings.conditions.${listing.condition}`)} />
      </Inline>
      {!!listing.description && <Text selectable>{listing.description}</Text>}
      {isMine ? (
        isOffMarket(listing) && <Note text={t('listings.offMarket')} />
      ) : (
        <Stack>
          <SectionLabel>{t('listings.seller')}</SectionLabel>
          <Card>
            <Byline of={listing.seller} />
          </Card>
          <Note text={t('listings.payment')} />
        </Stack>
      )}
    </Scroll>
  );
}

function BuyerButton({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { open, isPending } = useStartConversation();
  return (
    <Button
      writes
      icon="chatbubble"
      label={t('listings.messageSeller')}
      busy={isPending}
      onPress={() => open(listing.sellerId, listing.id)}
    />
  );
}

function SellerButtons({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = useEditListing();
  const relists = isOffMarket(listing);
  return (
    <ButtonRow>
      <Button
        grow
        writes
        label={t('common.edit')}
        onPress={() => navigation.navigate('ListingForm', { listing })}
      />
      <Button
        grow
        writes
        variant="outline"
        label={t(relists ? 'listings.relist' : 'listings.markSold')}
        busy={edit.isPending}
        onPress={() =>
          edit.run({ id: listing.id, status: relists ? 'active' : 'sold' }, () =>
            toast.done(t(relists ? 'listings.relisted' : 'listings.markedSold')),
          )
        }
      />
    </ButtonRow>
  );
}
