import type { ContentKind, OwnItem } from '@cuetown/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui';
import { renewExpiredToken, useAuthHeaders } from '../../hooks/useSession';
import { colors, radius, tint } from '../../theme';

/** The item's first photo, a play icon for a video, or nothing. */
export function OwnItemThumbnail({ kind, item }: { kind: ContentKind; item: OwnItem }) {
  const headers = useAuthHeaders();
  if (item.hasVideo)
    return (
      <View testID="video-thumbnail" style={[styles.thumbnail, styles.video]}>
        <Icon name="play" size={22} />
      </View>
    );
  if (!item.thumbnailUrl) return null;
  return (
    <Image
      source={{ uri: item.thumbnailUrl, headers: kind === 'message' ? headers : undefined }}
      onError={renewExpiredToken}
      recyclingKey={item.id}
      accessibilityLabel=""
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: radius.sm, backgroundColor: colors.surface },
  video: { alignItems: 'center', justifyContent: 'center', backgroundColor: tint(colors.accentDeep, 0.3) },
});
