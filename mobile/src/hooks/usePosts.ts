import type { Post } from '@cuetown/contract';
import { useMutation } from '@tanstack/react-query';
import { i18n } from '../i18n';
import { postsService } from '../services/posts.service';
import { queryClient } from '../services/queryCache';
import { toast } from '../utils/toast';
import { AFFECTED_RESOURCES } from './affectedResources';
import { patchCached, prependCached, refresh } from './cache';
import { deleteContent } from './deleteContent';
import { useList } from './useList';
import { useListedItem } from './useListedItem';
import { useOrigin } from './useOrigin';
import { useWrite } from './useWrite';

type Writer = { authorId: string } | { businessId: string };

function usePostList(writer?: Writer) {
  const origin = useOrigin();
  return useList(['posts', writer ?? 'feed', origin.key], async (page) =>
    postsService.list(page, { ...writer, ...(await origin.resolve()) }),
  );
}

export const useFeed = () => usePostList();

export const usePostsOf = (writer: Writer) => usePostList(writer);

export function usePost(id: string) {
  const origin = useOrigin();
  return useListedItem(['posts', id, origin.key], async () => postsService.read(id, await origin.resolve()));
}

export const useCreatePost = () =>
  useWrite({
    send: postsService.create,
    refreshes: ['posts'],
    updateCache(post) {
      prependCached(['posts', 'feed'], post);
      if (post.businessId) prependCached(['posts', { businessId: post.businessId }], post);
    },
  });

type Liking = Pick<Post, 'id' | 'liked'>;

const showLiking = ({ id, liked }: Liking) =>
  patchCached<Post>('posts', id, (post) =>
    post.liked === liked ? post : { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) },
  );

const isLastTapOn = (id: string) =>
  queryClient.isMutating({
    mutationKey: ['like'],
    predicate: ({ state }) => (state.variables as Liking).id === id,
  }) === 1;

/** Shows a like at once. Quick taps reach the server in their order, and the last one stands. */
export const useSetLiked = () =>
  useMutation({
    mutationKey: ['like'],
    scope: { id: 'like' },
    mutationFn: ({ id, liked }: Liking) => postsService.setLiked(id, liked),
    onMutate: showLiking,
    onError: (error) => toast.failed(error),
    onSettled(_, error, { id, liked }) {
      if (!isLastTapOn(id)) return;
      // Also after a success: a list that loaded meanwhile holds the old state.
      showLiking({ id, liked: error ? !liked : liked });
      void refresh(error ? ['posts'] : ['ownContent']);
    },
  }).mutate;

export const deletePost = (id: string, onConfirmed?: () => void) =>
  deleteContent({
    title: i18n.t('posts.delete.title'),
    message: i18n.t('posts.delete.message'),
    doneText: i18n.t('posts.delete.done'),
    ids: [id],
    from: AFFECTED_RESOURCES.post,
    send: () => postsService.delete(id),
    undo: () => postsService.restore(id),
    onConfirmed,
  });
