import type { Post } from '@cuetown/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { i18n } from '../i18n';
import { postsService } from '../services/posts.service';
import { isPaged, queryClient } from '../services/queryCache';
import { isGone } from '../utils/failure';
import { toast } from '../utils/toast';
import { dropCached, patchCached, refresh } from './cache';
import { deleteContent } from './deleteContent';
import { FLEETING, useList } from './useList';
import { useOrigin } from './useOrigin';

type Writer = { authorId: string } | { businessId: string };

function usePostList(writer?: Writer) {
  const origin = useOrigin();
  return useList(['posts', writer ?? 'feed', origin.key], async (page) =>
    postsService.list(page, { ...writer, ...(await origin.resolve()) }),
  );
}

export const useFeed = () => usePostList();

export const usePostsOf = (writer: Writer) => usePostList(writer);

const listedCopy = (id: string) =>
  queryClient
    .getQueriesData({ queryKey: ['posts'] })
    .flatMap(([, data]) => (isPaged<Post>(data) ? data.pages.flatMap(({ items }) => items) : []))
    .find((post) => post.id === id);

/** Starts from a list's copy and stores none of its own, which would outlive the post's deletion. */
export function usePost(id: string) {
  const origin = useOrigin();
  const query = useQuery({
    ...FLEETING,
    queryKey: ['posts', id, origin.key],
    queryFn: async () => postsService.read(id, await origin.resolve()),
    placeholderData: () => listedCopy(id),
  });
  const hasGone = isGone(query.error);
  useEffect(() => {
    if (hasGone) dropCached(['posts'], [id]);
  }, [hasGone, id]);
  return query;
}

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
    from: ['posts', 'notices'],
    send: () => postsService.delete(id),
    undo: () => postsService.restore(id),
    onConfirmed,
  });
