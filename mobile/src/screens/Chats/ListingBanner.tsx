import type { Conversation } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingPicture } from '../../components/cards/ListingCard';
import { Card, CardButton, Icon, PinnedFontScale, Stack, Text, useIsLargeText } from '../../components/ui';
import { radius, spacing, TOUCH_TARGET } from '../../theme';
import { dotted } from '../../utils/format';
import { formatPrice } from '../../utils/prices';
import { subjectOf } from './chatText';

/** What a conversation is about. It opens the listing for as long as there is one. */
export function ListingBanner({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { listing } = conversation;
  const title = subjectOf(conversation);
  if (!title) return null;
  const note = listing
    ? dotted(formatPrice(listing), listing.status !== 'active' && t(`listings.statuses.${listing.status}`))
    : t('chat.listingGone');
  const content = (
    <PinnedFontScale>
      {!isLargeText && <ListingPicture url={listing?.thumbnailUrl} style={styles.picture} />}
      <Stack gap={0} grow>
        <Text variant="smallStrong" numberOfLines={isLargeText ? 1 : 2}>
          {title}
        </Text>
        <Text variant="small" tone={listing ? 'accent' : 'muted'}>
          {note}
        </Text>
      </Stack>
    </PinnedFontScale>
  );
  if (!listing) return <Card style={styles.banner}>{content}</Card>;
  return (
    <CardButton
      label={dotted(title, note)}
      onPress={() => navigation.navigate('ListingDetail', { id: listing.id })}
      style={styles.banner}
    >
      {content}
      <Icon name="chevron-forward" size={16} tone="muted" />
    </CardButton>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: spacing.md,
    padding: spacing.sm,
  },
  picture: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.sm },
});
