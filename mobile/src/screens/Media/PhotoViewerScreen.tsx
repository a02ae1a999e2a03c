import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Screen } from '../../components/layout';
import { IconButton, Inline } from '../../components/ui';
import type { ScreenProps } from '../../utils/routes';
import { FullSizePhoto } from './FullSizePhoto';

export function PhotoViewerScreen({ route: { params } }: ScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { urls, isPrivate } = params;
  const [index, setIndex] = useState(params.index ?? 0);
  const turn = (step: number) => setIndex(Math.max(0, Math.min(urls.length - 1, index + step)));

  const zoom = useSharedValue(1);
  const zoomed = useAnimatedStyle(() => ({ transform: [{ scale: zoom.get() }] }));
  const fling = (direction: number, step: number) =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => turn(step));
  const pinch = Gesture.Pinch()
    .onUpdate(({ scale }) => zoom.set(Math.max(1, scale)))
    .onEnd(() => zoom.set(withTiming(1)));

  const title = t('media.photoOf', { number: String(index + 1), total: String(urls.length) });
  return (
    <Screen
      title={title}
      footer={
        urls.length > 1 && (
          <Inline justify="center" gap="lg">
            <IconButton
              icon="chevron-back"
              label={t('media.previous')}
              disabled={index === 0}
              onPress={() => turn(-1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('media.next')}
              disabled={index === urls.length - 1}
              onPress={() => turn(1)}
            />
          </Inline>
        )
      }
    >
      <GestureDetector gesture={Gesture.Race(pinch, fling(Directions.LEFT, 1), fling(Directions.RIGHT, -1))}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomed]}>
            <FullSizePhoto key={index} url={urls[index]} label={title} isPrivate={isPrivate} />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
