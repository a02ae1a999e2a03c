import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/cards/PostCard';
import { Loaded, PagedList, Screen } from '../../components/layout';
import { SectionLabel } from '../../components/ui';
import { useCommentForm, useComments } from '../../hooks/useComments';
import { usePost } from '../../hooks/usePosts';
import type { ScreenProps } from '../../utils/routes';
import { CommentBox } from './CommentBox';
import { CommentCard } from './CommentCard';

export function PostDetailScreen({ route: { params } }: ScreenProps<'PostDetail'>) {
  const { t } = useTranslation();
  const query = usePost(params.id);
  const comments = useComments(params.id);
  const form = useCommentForm(params.id);
  return (
    <Screen title={t('posts.title')} footer={query.data && <CommentBox form={form} />}>
      <Loaded query={query}>
        {(post) => (
          <PagedList
            list={comments}
            onReload={query.refetch}
            renderItem={(comment) => <CommentCard comment={comment} isUnderMyPost={post.isMine} />}
            header={
              <>
                <PostCard post={post} onComment={() => form.setFocus('text')} />
                <SectionLabel>{t('posts.comments.title')}</SectionLabel>
              </>
            }
            empty={{
              icon: 'chatbubble',
              title: t('posts.comments.emptyTitle'),
              text: t('posts.comments.emptyText'),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
