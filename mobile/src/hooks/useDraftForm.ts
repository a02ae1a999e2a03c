import type { CreationDto, Media } from '@cuetown/contract';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { draftsService } from '../services/drafts.service';
import { confirm } from '../store/dialogStore';
import { useSendingDraftsStore } from '../store/draftStore';
import { Failure, isGone } from '../utils/failure';
import { toast } from '../utils/toast';
import { useCloseScreen } from './useCloseScreen';
import { useDraftStatus, type DraftValues } from './useDraft';
import { useDtoForm, type DtoForm, type FormPlan } from './useDtoForm';
import { isLocalMedia, useUploads } from './useUploads';

interface DraftFormPlan<Values extends DraftValues, Dto extends CreationDto, Created> extends Omit<
  FormPlan<Values, Dto, Created>,
  'submit'
> {
  draftName: string;
  /** A draft with neither text nor media is not stored. */
  hasText: (values: Values) => boolean;
  create: (dto: Dto, mediaUrls: string[]) => Promise<Created>;
  /** Compares every field but the media. */
  matchesRequest: (created: Created, dto: Dto) => boolean;
  getMedia: (created: Created) => Media[];
  doneText: string;
}

export interface DraftForm<Values extends DraftValues> extends DtoForm<Values> {
  isStored: boolean;
  uploadProgress?: number;
  confirmDiscard: () => Promise<void>;
}

/** A creation form with media. It persists every change until the draft is sent or discarded. */
export function useDraftForm<Values extends DraftValues, Dto extends CreationDto, Created>({
  draftName,
  hasText,
  create,
  matchesRequest,
  getMedia,
  doneText,
  ...formPlan
}: DraftFormPlan<Values, Dto, Created>): DraftForm<Values> {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const uploads = useUploads();
  const isStored = useDraftStatus(draftName) === 'stored';
  const clientIdRef = useRef(formPlan.defaults.clientId);
  const sentMediaUrlsRef = useRef(formPlan.defaults.sentMediaUrls);
  const form = useDtoForm({ ...formPlan, submit: sendDraft });

  function saveFields(values: Values): void {
    const { media, ...fields } = values;
    const hasContent = hasText(values) || media.length > 0;
    draftsService.saveFields(
      draftName,
      hasContent
        ? { ...fields, clientId: clientIdRef.current, sentMediaUrls: sentMediaUrlsRef.current }
        : undefined,
    );
  }

  const handleChange = useEffectEvent((values: Values, fieldName?: string) => {
    if (fieldName === 'media') {
      sentMediaUrlsRef.current = [];
      draftsService.saveMedia(draftName, values.media.filter(isLocalMedia)).catch(toast.failed);
    }
    saveFields(values);
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values, name }) => handleChange(values, name) }),
    [subscribe],
  );

  function renewClientId(): void {
    clientIdRef.current = randomUUID();
    saveFields(form.getValues());
  }

  function recordSentMediaUrls(mediaUrls: string[]): void {
    sentMediaUrlsRef.current &&= [...new Set([...sentMediaUrlsRef.current, ...mediaUrls])];
    saveFields(form.getValues());
  }

  function hasCurrentMedia(created: Created, mediaCount: number): boolean {
    const media = getMedia(created);
    const sentUrls = sentMediaUrlsRef.current;
    // A draft stored without `sentMediaUrls` may have been sent under any URL, so only its count is compared.
    return media.length === mediaCount && (!sentUrls || media.every(({ url }) => sentUrls.includes(url)));
  }

  /**
   * An earlier request whose response was lost may have used the `clientId`. The server then returns that resource,
   * whose content can differ from `dto`, or 404 if it has been deleted.
   */
  async function createOnce(dto: Dto, mediaUrls: string[]): Promise<Created> {
    recordSentMediaUrls(mediaUrls);
    const sendRequest = () => create({ ...dto, clientId: clientIdRef.current }, mediaUrls);
    const created = await sendRequest().catch((error: unknown) => {
      if (!isGone(error)) throw error;
      renewClientId();
      return sendRequest();
    });
    if (matchesRequest(created, dto) && hasCurrentMedia(created, mediaUrls.length)) return created;
    renewClientId();
    throw new Failure(t('drafts.sentBefore'));
  }

  const deleteDraft = () => void draftsService.discard(draftName).catch(toast.failed);

  async function sendDraft(dto: Dto, { media }: Values): Promise<Created> {
    useSendingDraftsStore.setState({ [draftName]: true });
    try {
      const created = await uploads.sendWith(media, (mediaUrls) => createOnce(dto, mediaUrls));
      deleteDraft();
      toast.done(doneText);
      return created;
    } finally {
      useSendingDraftsStore.setState({ [draftName]: false });
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('drafts.discardTitle'),
      message: t('drafts.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteDraft();
    closeScreen();
  }

  return { ...form, isStored, uploadProgress: uploads.progress, confirmDiscard };
}
