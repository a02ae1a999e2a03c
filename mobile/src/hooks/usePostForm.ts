import { CreatePostDto, type Post } from '@cuetown/contract';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from './useCloseScreen';
import type { DraftValues } from './useDraft';
import { useDraftForm } from './useDraftForm';
import { useCreatePost } from './usePosts';
import { getMediaUri } from './useUploads';

export interface PostValues extends DraftValues {
  text: string;
  showNearby: boolean;
}

export function usePostForm(draftName: string, initialValues: PostValues, businessId?: string) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const createPost = useCreatePost();
  return useDraftForm<PostValues, CreatePostDto, Post>({
    draftName,
    dto: CreatePostDto,
    defaults: initialValues,
    toInput: ({ text, media, showNearby }) => ({
      text,
      ...(businessId ? { businessId } : { showNearby }),
      mediaUrls: media.map(getMediaUri),
    }),
    shownAt: { mediaUrls: 'media' },
    hasText: ({ text }) => text.trim() !== '',
    create: (dto, mediaUrls) => createPost.submit({ ...dto, mediaUrls }),
    matchesRequest: (post, dto) =>
      post.text === dto.text && (!!businessId || post.showNearby === dto.showNearby),
    getMedia: (post) => post.media,
    doneText: t('posts.composer.done'),
    onSaved: closeScreen,
  });
}
