import type { Listing, ListingStatus } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMyId } from '../../hooks/useSession';
import { colors, radius, spacing } from '../../theme';
import { dotted, formatKm } from '../../utils/format';
import { formatPrice } from '../../utils/prices';
import { CardButton, Icon, Stack, Tag, Text, useIsLargeText } from '../ui';

/** A listing's photo, or a price tag where it has none. */
export function ListingPicture({ url, style }: { url?: string | null; style: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.picture, style]}>
      <Icon name="pricetag" size={24} tone="muted" />
      {!!url && (
        <Image source={url} recyclingKey={url} alt="" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const STATUS_TONES = { reserved: 'warning', sold: 'info', removed: 'danger' } as const;

/** Nothing for an active listing. */
export function ListingStatusTag({ status, style }: { status: ListingStatus; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  if (status === 'active') return null;
  return (
    <View style={[styles.status, style]}>
      <Tag label={t(`listings.statuses.${status}`)} tone={STATUS_TONES[status]} />
    </View>
  );
}

export function ListingCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSingleColumn = useIsLargeText();
  const { id, title, status, condition, distanceKm } = listing;
  const isMine = listing.sellerId === useMyId();
  const price = formatPrice(listing);
  const facts = dotted(t(`listings.conditions.${condition}`), !isMine && formatKm(distanceKm));
  return (
    <CardButton
      label={dotted(title, price, facts, status !== 'active' && t(`listings.statuses.${status}`))}
      onPress={() => navigation.navigate('ListingDetail', { id })}
      style={styles.card}
    >
      <ListingPicture url={listing.thumbnailUrl} style={isSingleColumn ? styles.wideCover : styles.cover} />
      <ListingStatusTag status={status} style={styles.corner} />
      <Stack gap={2} style={styles.words}>
        <Text variant="strong" tone="accent">
          {price}
        </Text>
        <Text variant="smallStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {facts}
        </Text>
      </Stack>
    </CardButton>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
    overflow: 'hidden',
  },
  cover: { aspectRatio: 1.15 },
  wideCover: { aspectRatio: 2 },
  status: { borderRadius: radius.pill, backgroundColor: colors.background },
  corner: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  words: { paddingHorizontal: 12, paddingVertical: 10 },
});
