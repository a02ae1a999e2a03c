import { LISTING_LIMITS, type Media } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingPicture } from '../../components/cards/ListingCard';
import { Inline, Touchable } from '../../components/ui';
import { radius } from '../../theme';

/** The cover at full width, and the other photos in a row under it. */
export function ListingPhotos({ photos }: { photos: Media[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (photos.length === 0) return null;
  const urls = photos.map(({ url }) => url);
  const isRowFull = photos.length === LISTING_LIMITS.photos.max;
  return (
    <Inline wrap justify={isRowFull ? 'space-between' : 'flex-start'}>
      {photos.map(({ url, thumbnailUrl }, index) => (
        <Touchable
          key={url}
          label={t('media.openPhoto', { number: String(index + 1), total: String(urls.length) })}
          onPress={() => navigation.navigate('PhotoViewer', { urls, index })}
          style={index === 0 ? styles.cover : styles.other}
        >
          <ListingPicture url={index === 0 ? url : thumbnailUrl} style={styles.picture} />
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 4 / 3 },
  other: { width: '17.5%', aspectRatio: 1 },
  picture: { flex: 1, borderRadius: radius.button },
});
