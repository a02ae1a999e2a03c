import type { Media } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tint } from '../../theme';
import { formatLength } from '../../utils/videos';
import { Icon, Inline, Stack, Text, Touchable } from '../ui';

const GAP = 3;

/** A lone photo keeps its shape, short of filling the screen or thinning to a strip. */
const shapeOf = ({ width, height }: Media) => Math.max(0.8, Math.min(2, width / height));

/** A post's photos, two to a row, or its video. */
export function PostMedia({ media }: { media: Media[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [first] = media;
  if (!first) return null;
  if (first.kind === 'video') return <VideoTile video={first} />;

  const tiles = media.map(({ thumbnailUrl }, index) => (
    <Touchable
      key={index}
      label={t('media.openPhoto', { number: String(index + 1), total: String(media.length) })}
      onPress={() => navigation.navigate('PhotoViewer', { urls: media.map(({ url }) => url), index })}
      style={styles.photo}
    >
      <Image
        source={thumbnailUrl}
        recyclingKey={thumbnailUrl}
        alt=""
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  ));
  const rows = [tiles.slice(0, -2), tiles.slice(-2)].filter((row) => row.length > 0);
  const aspectRatio = media.length === 1 ? shapeOf(first) : rows.length === 1 ? 2 : 1.2;
  return (
    <Stack gap={GAP} style={[styles.frame, { aspectRatio }]}>
      {rows.map((row, index) => (
        <Inline key={index} gap={GAP} align="stretch" grow>
          {row}
        </Inline>
      ))}
    </Stack>
  );
}

/** A list holds no players: the video loads only on the screen that this opens. */
function VideoTile({ video }: { video: Media }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const length = formatLength(video.durationSec ?? 0);
  return (
    <Touchable
      label={t('posts.video.play', { length })}
      onPress={() => navigation.navigate('VideoPlayer', { url: video.url })}
    >
      <LinearGradient
        colors={[tint(colors.accentDeep, 0.4), colors.header]}
        style={[styles.frame, styles.video]}
      >
        <View style={styles.play}>
          <Icon name="play" size={28} />
        </View>
        <Text variant="captionStrong" style={styles.length}>
          {length}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.button, overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: colors.glass },
  video: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
  play: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  length: { position: 'absolute', right: 12, bottom: 10 },
});
