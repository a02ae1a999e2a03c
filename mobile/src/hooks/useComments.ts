import { CreateCommentDto, type Post, type PostComment } from '@cuetown/contract';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { i18n } from '../i18n';
import { commentsService } from '../services/posts.service';
import { toast } from '../utils/toast';
import { AFFECTED_RESOURCES } from './affectedResources';
import { patchCached, prependCached } from './cache';
import { deleteContent } from './deleteContent';
import { useDtoForm } from './useDtoForm';
import { FLEETING, useList } from './useList';
import { useWrite } from './useWrite';

/** Comments are never stored, so one that is deleted is left on no reader's phone. */
export const useComments = (postId: string) =>
  useList(['comments', postId], (page) => commentsService.list(page, postId), FLEETING);

const useCreateComment = (postId: string) =>
  useWrite({
    send: (comment: CreateCommentDto) => commentsService.create(postId, comment),
    refreshes: ['comments', 'posts'],
    updateCache(comment) {
      prependCached(['comments', postId], comment);
      patchCached<Post>('posts', postId, (post) => ({ ...post, commentCount: post.commentCount + 1 }));
    },
  });

export function useCommentForm(postId: string) {
  const unconfirmed = useRef<CreateCommentDto>(undefined);
  const create = useCreateComment(postId);
  const form = useDtoForm({
    dto: CreateCommentDto,
    defaults: { text: '' },
    async submit({ text }, typed): Promise<void> {
      if (unconfirmed.current?.text !== text) unconfirmed.current = { text, clientId: randomUUID() };
      await create.submit(unconfirmed.current);
      unconfirmed.current = undefined;
      // Whatever was typed while it was on its way stays.
      form.reset({ text: form.getValues('text').replace(typed.text, '') }, { keepDefaultValues: true });
    },
    // The keyboard or the post can hide the new comment.
    onSaved: () => toast.done(i18n.t('posts.comments.added')),
  });
  return form;
}

/** Its author deletes a comment, and can undo that. The post's author removes it, for good. */
export const deleteComment = ({ id, author }: PostComment, how: 'delete' | 'remove') =>
  deleteContent({
    title: i18n.t(`posts.comments.${how}.title`),
    message: i18n.t(`posts.comments.${how}.message`, { name: author.displayName }),
    confirmLabel: i18n.t(`common.${how}`),
    doneText: i18n.t(`posts.comments.${how}.done`),
    ids: [id],
    from: AFFECTED_RESOURCES.comment,
    send: () => commentsService.delete(id),
    undo: how === 'delete' ? () => commentsService.restore(id) : undefined,
  });
