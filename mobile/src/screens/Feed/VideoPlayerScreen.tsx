import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import type { ScreenProps } from '../../utils/routes';

export function VideoPlayerScreen({ route: { params } }: ScreenProps<'VideoPlayer'>) {
  const { t } = useTranslation();
  const [tries, setTries] = useState(0);
  return (
    <Screen title={t('posts.media.video')}>
      <Player key={tries} url={params.url} onRetry={() => setTries(tries + 1)} />
    </Screen>
  );
}

function Player({ url, onRetry }: { url: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(url);
  const hasStarted = useRef(false);
  // It is ready anew after each seek, which must not end a pause.
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  });
  if (useEvent(player, 'statusChange')?.status !== 'error')
    return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
  return (
    <EmptyState
      icon="videocam-off"
      tone="danger"
      title={t('posts.video.failedTitle')}
      text={t('posts.video.failedText')}
      actions={[{ label: t('common.retry'), onPress: onRetry }]}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
