import { i18n } from '../i18n';
import { confirm } from '../store/dialogStore';
import { toast } from '../utils/toast';
import { dropCached, forgetAbout, refresh, type Resource } from './cache';

export interface Deletion {
  /** The confirmation: what will go, and who will be told. */
  title: string;
  message: string;
  confirmLabel?: string;
  ids: string[];
  /** The resources whose lists hold these items, or whose counts include them. */
  from: readonly Resource[];
  send: () => Promise<unknown>;
  doneText: string;
  /** Offers Undo. */
  undo?: () => Promise<unknown>;
  /** Called once the user has confirmed: a detail screen leaves here. */
  onConfirmed?: () => void;
}

/** The one way that anything is deleted: ask, take it off every screen at once, and bring it back if the call fails. */
export async function deleteContent({
  ids,
  from,
  send,
  undo,
  doneText,
  onConfirmed,
  ...question
}: Deletion): Promise<boolean> {
  if (!(await confirm({ confirmLabel: i18n.t('common.delete'), destructive: true, ...question })))
    return false;
  const resources = [...from, 'ownContent'] as const;
  onConfirmed?.();
  const putBack = dropCached(resources, ids);
  try {
    await send();
    forgetAbout(ids);
    const onPress = () => void undo?.().then(() => refresh(resources), toast.failed);
    toast.done(doneText, undo && { label: i18n.t('common.undo'), onPress });
    return true;
  } catch (error) {
    putBack();
    toast.failed(error);
    return false;
  } finally {
    void refresh(resources);
  }
}
