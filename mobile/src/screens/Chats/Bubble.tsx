import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Inline, Text, Touchable, useIsLargeText } from '../../components/ui';
import { renewExpiredToken, useAuthHeaders } from '../../hooks/useSession';
import { showMenu, type MenuItem } from '../../store/dialogStore';
import { colors, glass, radius, spacing, tint, TOUCH_TARGET } from '../../theme';
import { dotted } from '../../utils/format';
import { gistOf } from './chatText';

interface Props {
  /** The sender's name, unless the message is the reader's own. */
  from?: string;
  text: string;
  photos: { url: string; thumbnailUrl?: string | null }[];
  /** The photos are on the server, where they open only with a token. */
  isPrivate?: boolean;
  deleted?: boolean;
  /** Its time, or how its sending goes. */
  note: string;
  hasFailed?: boolean;
  /** What a tap or a long press offers. */
  options: MenuItem[];
}

const Photo = memo(function Photo({ uri, isPrivate }: { uri: string; isPrivate?: boolean }) {
  const headers = useAuthHeaders();
  const source = { uri, headers: isPrivate ? headers : undefined };
  return (
    <Image
      source={source}
      onError={renewExpiredToken}
      alt=""
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
});

export function Bubble({ from, isPrivate, note, hasFailed, options, ...message }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { photos } = message;
  const text = gistOf(message);
  const label = dotted(from ? t('chat.from', { name: from, text }) : t('chat.mine', { text }), note);
  const offerOptions = () => showMenu(t('chat.message'), options);
  const words = (
    <>
      <Text
        variant={message.text ? 'body' : 'small'}
        tone={message.text ? 'text' : 'muted'}
        style={styles.text}
      >
        {text}
      </Text>
      <Text variant="caption" tone={hasFailed ? 'danger' : 'muted'} style={styles.note}>
        {note}
      </Text>
    </>
  );
  return (
    <View
      style={[
        styles.bubble,
        from ? styles.theirs : styles.mine,
        hasFailed && styles.failed,
        isLargeText && styles.wide,
        photos.length > 0 && (isLargeText ? styles.widePictured : styles.pictured),
      ]}
    >
      <Inline wrap gap={2}>
        {photos.map(({ url, thumbnailUrl }, index) => (
          <Touchable
            key={url}
            label={t('media.openPhoto', { number: String(index + 1), total: String(photos.length) })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { urls: photos.map((each) => each.url), index, isPrivate })
            }
            style={[styles.photo, photos.length === 1 && styles.lonePhoto]}
          >
            <Photo uri={thumbnailUrl ?? url} isPrivate={isPrivate} />
          </Touchable>
        ))}
      </Inline>
      {options.length > 0 ? (
        <Touchable
          label={label}
          accessibilityHint={t('chat.messageHint')}
          onPress={offerOptions}
          onLongPress={offerOptions}
          style={styles.words}
        >
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { ...glass, maxWidth: '84%', borderRadius: radius.md, overflow: 'hidden' },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: tint(colors.accent, 0.3),
    backgroundColor: tint(colors.accentDeep, 0.22),
  },
  failed: { borderColor: tint(colors.danger, 0.5), backgroundColor: tint(colors.danger, 0.1) },
  wide: { maxWidth: '96%' },
  pictured: { width: 240 },
  widePictured: { width: '96%' },
  photo: { flexGrow: 1, width: '45%', height: 118, backgroundColor: colors.glass },
  lonePhoto: { height: 200 },
  words: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: spacing.sm,
  },
  text: { maxWidth: '100%' },
  note: { marginLeft: 'auto', paddingBottom: 1 },
});
