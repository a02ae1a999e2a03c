import { countCharacters, MESSAGE_LIMITS, tidyText } from '@cuetown/contract';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Inline, SendBox, Touchable } from '../../components/ui';
import { photoChoices } from '../../hooks/photoChoices';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePickedMedia } from '../../hooks/usePickedMedia';
import type { LocalMedia } from '../../platform/files';
import { showMenu } from '../../store/dialogStore';
import { colors, radius } from '../../theme';
import { toast } from '../../utils/toast';

export function MessageBox({ onSend }: { onSend: (text: string, photos: LocalMedia[]) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [photos, setPhotos] = useState<LocalMedia[]>([]);
  const { isPreparing: isPreparingPhotos, awaitMedia } = usePickedMedia({
    onReady: (pickedPhotos) => setPhotos((current) => [...current, ...pickedPhotos]),
    onError: toast.failed,
  });
  const text = tidyText(typed, true);
  const length = countCharacters(text);
  const isTooLong = length > MESSAGE_LIMITS.text.max;
  const hasContent = length + photos.length > 0;
  const canSend = hasContent && !isTooLong && !isPreparingPhotos;
  const remainingPhotoCount = MESSAGE_LIMITS.photos.max - photos.length;
  useDiscardGuard(hasContent, () => false);

  const send = () => {
    onSend(text, photos);
    setTyped('');
    setPhotos([]);
  };

  return (
    <>
      {photos.length > 0 && (
        <Inline>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.uri}
              label={t('media.remove.photo', { number: String(index + 1) })}
              onPress={() => setPhotos(photos.filter((other) => other !== photo))}
              style={styles.photo}
            >
              <Image source={photo.uri} alt="" accessibilityLabel="" style={StyleSheet.absoluteFill} />
              <View style={styles.cross}>
                <Icon name="close" size={14} />
              </View>
            </Touchable>
          ))}
        </Inline>
      )}
      <SendBox
        label={t('chat.write')}
        value={typed}
        onChangeText={setTyped}
        errorMessage={
          isTooLong
            ? t('chat.tooLong', {
                limit: MESSAGE_LIMITS.text.max.toLocaleString(),
                length: length.toLocaleString(),
              })
            : undefined
        }
        leadingButton={
          <IconButton
            writes
            icon="image-outline"
            label={t('media.addPhoto')}
            disabled={remainingPhotoCount === 0}
            busy={isPreparingPhotos}
            onPress={() => showMenu(t('media.addPhoto'), photoChoices(remainingPhotoCount, awaitMedia))}
          />
        }
        sendAction={{ label: t('chat.send'), disabled: !canSend, onPress: send }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 64,
    height: 64,
    alignItems: 'flex-end',
    padding: 3,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  cross: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.scrim },
});
