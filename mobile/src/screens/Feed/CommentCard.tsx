import type { PostComment } from '@cuetown/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Byline } from '../../components/cards/Byline';
import { Card, IconButton, Text } from '../../components/ui';
import { deleteComment } from '../../hooks/useComments';
import { useMyId } from '../../hooks/useSession';
import { showMenu } from '../../store/dialogStore';
import { formatAgo } from '../../utils/format';

export function CommentCard({ comment, isUnderMyPost }: { comment: PostComment; isUnderMyPost: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMine = useMyId() === comment.authorId;
  const how = isMine ? 'delete' : 'remove';
  const name = comment.author.displayName;
  const offerOptions = () =>
    showMenu(t('posts.comments.menu', { name }), [
      !isMine && {
        label: t('common.report'),
        icon: 'flag',
        writes: true,
        onPress: () => navigation.navigate('Report', { targetKind: 'comment', targetId: comment.id }),
      },
      (isMine || isUnderMyPost) && {
        label: t(`posts.comments.${how}.action`),
        icon: 'trash',
        destructive: true,
        writes: true,
        onPress: () => deleteComment(comment, how),
      },
    ]);
  return (
    <Card>
      <Byline of={comment.author} note={formatAgo(comment.createdAt)}>
        <IconButton
          plain
          icon="ellipsis-horizontal"
          tone="muted"
          label={t('posts.comments.options', { name })}
          onPress={offerOptions}
          style={styles.options}
        />
      </Byline>
      <Text selectable>{comment.text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ options: { marginRight: -10 } });
