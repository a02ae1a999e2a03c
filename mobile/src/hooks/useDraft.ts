import { CreatePostDto, type Post } from '@cuetown/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { draftsService, type Draft } from '../services/drafts.service';
import { postsService } from '../services/posts.service';
import { confirm } from '../store/dialogStore';
import { OWN_DRAFT, useDraftStore, useSendingStore } from '../store/draftStore';
import { Failure, isGone } from '../utils/failure';
import { toast } from '../utils/toast';
import { useClientId } from './useClientId';
import { useCloseScreen } from './useCloseScreen';
import { useDtoForm } from './useDtoForm';
import { useMe } from './useProfile';
import { addressOf, useUploads } from './useUploads';
import { useWrite } from './useWrite';

export type { Draft };

export function useDraftStatus(name = OWN_DRAFT): 'sending' | 'waiting' | undefined {
  const isSending = useSendingStore((sending) => sending[name]);
  const isWaiting = useDraftStore((drafts) => !!drafts[name]);
  return isSending ? 'sending' : isWaiting ? 'waiting' : undefined;
}

/** What the composer starts from: the kept draft, or an empty one. A draft that is on its way is waited for. */
export function useStartingDraft(name = OWN_DRAFT): Draft | undefined {
  const { data: me } = useMe();
  const clientId = useClientId();
  const [kept, setKept] = useState<Partial<Draft>>();
  const isDue = useDraftStatus(name) !== 'sending' && !kept;
  useEffect(() => {
    if (isDue)
      void draftsService
        .read(name)
        .catch(toast.failed)
        .then((draft) => setKept(draft ?? {}));
  }, [isDue, name]);
  return kept && { clientId, text: '', media: [], showNearby: me?.discoverable ?? false, ...kept };
}

const matches = (post: Post, sent: CreatePostDto) =>
  post.text === sent.text && post.media.length === sent.mediaUrls?.length;

/** The composer's form. Every change is kept as a draft until it is posted or discarded. */
export function useDraftForm(start: Draft, businessId?: string) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const name = businessId ?? OWN_DRAFT;
  const uploads = useUploads();
  const create = useWrite({ send: postsService.create, refreshes: ['posts'] });
  const form = useDtoForm({
    dto: CreatePostDto,
    defaults: start,
    toInput: ({ media, showNearby, ...words }) => ({
      ...words,
      ...(businessId ? { businessId } : { showNearby }),
      mediaUrls: media.map(addressOf),
    }),
    shownAt: { mediaUrls: 'media' },
    submit: send,
  });

  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name: changed }) {
          draftsService.saveWords(name, values);
          if (changed !== 'media') return;
          draftsService.saveMedia(name, values.media).catch(toast.failed);
          // With a photo, the text may stay empty after all.
          if (values.media.length > 0) void trigger('text');
        },
      }),
    [subscribe, trigger, name],
  );

  function renewId(): string {
    const clientId = randomUUID();
    form.setValue('clientId', clientId);
    return clientId;
  }

  /** A try whose reply was lost may have made a post, which the user has since deleted or reworded. */
  async function postOnce(dto: CreatePostDto): Promise<void> {
    const post = await create.submit(dto).catch((error: unknown) => {
      if (!isGone(error)) throw error;
      return create.submit({ ...dto, clientId: renewId() });
    });
    if (matches(post, dto)) return;
    renewId();
    throw new Failure(t('posts.composer.postedBefore'));
  }

  async function send(dto: CreatePostDto, { media }: Draft): Promise<void> {
    Keyboard.dismiss();
    useSendingStore.setState({ [name]: true });
    try {
      await uploads.sendWith(media, (mediaUrls) => postOnce({ ...dto, mediaUrls }));
      toast.done(t('posts.composer.done'));
      close();
    } finally {
      useSendingStore.setState({ [name]: false });
    }
  }

  function close(): void {
    draftsService.discard(name).catch(toast.failed);
    closeScreen();
  }

  async function discard(): Promise<void> {
    const question = { title: t('posts.draft.discardTitle'), message: t('posts.draft.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.discard.confirm'), destructive: true })) close();
  }

  return { form, progress: uploads.progress, discard };
}
