import { Image } from 'expo-image';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { photoChoices } from '../../hooks/photoChoices';
import { usePickedMedia } from '../../hooks/usePickedMedia';
import { getMediaUri, type FormMedia } from '../../hooks/useUploads';
import type { LocalMedia } from '../../platform/files';
import { showMenu } from '../../store/dialogStore';
import { colors, glass, radius, spacing, TOUCH_TARGET } from '../../theme';
import { messageOf } from '../../utils/failure';
import { formatLength, pickVideo } from '../../utils/videos';
import { Icon, Inline, Text, Touchable } from '../ui';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useSubmitLock } from './submitLock';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** The most photos that it takes. */
  limit: number;
  /** Offers one video in place of the photos. */
  allowVideo?: boolean;
}

/** Holds a `FormMedia[]`, which `useUploads` sends. */
export function MediaField<Values extends FieldValues>({
  control,
  name,
  limit,
  allowVideo,
  ...frame
}: Props<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
    formState,
  } = useController({ control, name });
  const items: FormMedia[] = value;
  const [pickError, setPickError] = useState<string>();
  const { isPreparing, awaitMedia } = usePickedMedia({
    onReady: (media) => onChange([...items, ...media]),
    onError: (error) => setPickError(messageOf(error)),
  });
  // A form submitted while picked files are being prepared would be sent without them.
  useSubmitLock(isPreparing);
  const room = items.some(({ kind }) => kind === 'video') ? 0 : limit - items.length;
  const offersVideo = allowVideo && items.length === 0;
  const addLabel = t(offersVideo ? 'media.addEither' : 'media.addPhoto');
  const isLocked = formState.isSubmitting || isPreparing;

  const addMedia = (pendingMedia: Promise<LocalMedia[]>) => {
    setPickError(undefined);
    return awaitMedia(pendingMedia);
  };
  const offerSources = () =>
    showMenu(addLabel, [
      ...photoChoices(room, addMedia),
      offersVideo && {
        label: t('media.chooseVideo'),
        icon: 'videocam',
        onPress: () => addMedia(pickVideo()),
      },
    ]);

  return (
    <FieldFrame
      {...frame}
      fieldRef={ref}
      fault={[pickError, fieldState.error?.message].filter(Boolean).join(' ')}
    >
      <Inline wrap>
        {items.map((item, index) => (
          <View key={getMediaUri(item)} style={styles.tile}>
            <Preview
              item={item}
              label={t('media.photoOf', { number: String(index + 1), total: String(items.length) })}
            />
            <Touchable
              label={t(`media.remove.${item.kind}`, { number: String(index + 1) })}
              disabled={isLocked}
              onPress={() => onChange(items.filter((other) => other !== item))}
              style={styles.remove}
            >
              <View style={styles.cross}>
                <Icon name="close" size={16} />
              </View>
            </Touchable>
          </View>
        ))}
        {room > 0 && (
          <Touchable
            label={addLabel}
            disabled={isLocked}
            onPress={offerSources}
            style={[styles.tile, styles.add]}
          >
            {isPreparing ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon name="add" size={28} tone="accent" />
            )}
          </Touchable>
        )}
      </Inline>
    </FieldFrame>
  );
}

function Preview({ item, label }: { item: FormMedia; label: string }) {
  const { t } = useTranslation();
  if (item.kind === 'photo') {
    const source = 'url' in item ? item.thumbnailUrl : item.uri;
    return <Image source={source} accessibilityLabel={label} style={StyleSheet.absoluteFill} />;
  }
  return (
    <>
      <Icon name="videocam" size={24} tone="accent" />
      <Text variant="captionStrong">
        {item.durationSec ? formatLength(item.durationSec) : t('media.video')}
      </Text>
    </>
  );
}

const TILE = 83;

const styles = StyleSheet.create({
  tile: {
    ...glass,
    width: TILE,
    height: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    overflow: 'hidden',
  },
  add: { borderStyle: 'dashed', borderColor: colors.accent },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  cross: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
});
