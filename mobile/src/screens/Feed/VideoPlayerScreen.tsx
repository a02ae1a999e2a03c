import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen, Scroll } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { colors } from '../../theme';
import type { ScreenProps } from '../../utils/routes';

export function VideoPlayerScreen({ route: { params } }: ScreenProps<'VideoPlayer'>) {
  const { t } = useTranslation();
  const [tries, setTries] = useState(0);
  return (
    <Screen title={t('media.video')}>
      <Player key={tries} url={params.url} onRetry={() => setTries(tries + 1)} />
    </Screen>
  );
}

function Player({ url, onRetry }: { url: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const player = useVideoPlayer(url);
  const hasStarted = useRef(false);
  // `readyToPlay` fires again after each seek, which must not resume a paused video.
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  if (status === 'error')
    return (
      <Scroll>
        <EmptyState
          icon="videocam-off"
          tone="danger"
          title={t('posts.video.failedTitle')}
          text={t('posts.video.failedText')}
          actions={[{ label: t('common.retry'), onPress: onRetry }]}
        />
      </Scroll>
    );
  return (
    <>
      <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      {/* Android's native controls have no buffering indicator. */}
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
