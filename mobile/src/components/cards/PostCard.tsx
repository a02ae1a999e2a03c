import type { Post } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deletePost, useSetLiked } from '../../hooks/usePosts';
import { showMenu } from '../../store/dialogStore';
import { TOUCH_TARGET, type Tone } from '../../theme';
import { dotted, formatAgo, formatKm } from '../../utils/format';
import { Card, Icon, IconButton, Inline, Text, Touchable, type ActionProps, type IconName } from '../ui';
import { Byline } from './Byline';
import { PostMedia } from './PostMedia';

const LINES_IN_A_LIST = 8;

interface Props {
  post: Post;
  /** Given on the post's own screen, where the card shows all its text. */
  onComment?: () => void;
}

export function PostCard({ post, onComment }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setLiked = useSetLiked();
  const { id, text, isMine, liked, distanceKm } = post;
  const writer = post.business ?? post.author;
  const isOpen = !!onComment;
  const open = () => navigation.navigate('PostDetail', { id });
  const toggleLike = () => {
    void selectionAsync();
    setLiked({ id, liked: !liked });
  };
  const offerOptions = () =>
    showMenu(t('posts.options'), [
      isMine && {
        label: t('posts.delete.action'),
        icon: 'trash',
        destructive: true,
        writes: true,
        onPress: () => deletePost(id, () => isOpen && navigation.goBack()),
      },
      !isMine && {
        label: t('common.report'),
        icon: 'flag',
        writes: true,
        onPress: () => navigation.navigate('Report', { targetKind: 'post', targetId: id }),
      },
    ]);

  return (
    <Card style={styles.card}>
      {writer && (
        <Byline
          of={writer}
          note={dotted(formatAgo(post.createdAt), !isMine && distanceKm !== null && formatKm(distanceKm))}
        >
          <IconButton
            plain
            icon="ellipsis-horizontal"
            tone="muted"
            label={t('posts.options')}
            onPress={offerOptions}
            style={styles.options}
          />
        </Byline>
      )}
      {!!text && isOpen && <Text selectable>{text}</Text>}
      {!!text && !isOpen && (
        <Touchable label={text} onPress={open} style={styles.text}>
          <Text numberOfLines={LINES_IN_A_LIST}>{text}</Text>
        </Touchable>
      )}
      <PostMedia media={post.media} />
      <Inline style={styles.tallies}>
        <Tally
          writes
          icon={liked ? 'heart' : 'heart-outline'}
          tone={liked ? 'danger' : 'muted'}
          count={post.likeCount}
          label={dotted(
            t(liked ? 'posts.unlike' : 'posts.like'),
            t('posts.likes', { count: post.likeCount }),
          )}
          onPress={toggleLike}
        />
        <Tally
          icon="chatbubble-outline"
          tone="muted"
          count={post.commentCount}
          label={t('posts.comments.count', { count: post.commentCount })}
          onPress={onComment ?? open}
        />
      </Inline>
    </Card>
  );
}

function Tally({
  icon,
  tone,
  count,
  ...action
}: ActionProps & { icon: IconName; tone: Tone; count: number }) {
  return (
    <Touchable {...action} style={styles.tally}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="small" tone="muted">
        {count.toLocaleString()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 11, paddingBottom: 4 },
  options: { marginRight: -10 },
  text: { marginVertical: -11, paddingVertical: 11 },
  tallies: { marginTop: -8 },
  tally: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 8,
  },
});
