import { UNDO_SECONDS } from '@cuetown/contract';
import { i18n } from '../i18n';
import { confirm } from '../store/dialogStore';
import { isGone, isPassing } from '../utils/failure';
import { toast } from '../utils/toast';
import { forgetAbout, forgetUnshown, refresh, removeOptimistically, type Resource } from './cache';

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

/** Leaves time for the request to reach the server before `UNDO_SECONDS` expires. */
const UNDO_TOAST_SECONDS = UNDO_SECONDS - 3;

async function undoDeletion(undo: () => Promise<unknown>, resources: readonly Resource[]): Promise<void> {
  toast.info(i18n.t('common.restoring'));
  try {
    await undo();
    toast.done(i18n.t('common.restored'));
  } catch (error) {
    const retryAction = { label: i18n.t('common.retry'), onPress: () => void undoDeletion(undo, resources) };
    toast.failed(error, isPassing(error) ? retryAction : undefined);
  }
  await refresh(resources);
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
  const undoAction = undo && {
    label: i18n.t('common.undo'),
    durationSeconds: UNDO_TOAST_SECONDS,
    onPress: () => void undoDeletion(undo, resources),
  };
  onConfirmed?.();
  try {
    await removeOptimistically(resources, ids, send);
    toast.done(doneText, undoAction);
  } catch (error) {
    if (!isGone(error)) {
      toast.failed(error);
      void refresh(resources);
      return false;
    }
    // A 404 means that another device, or a request whose response was lost, already deleted it.
    toast.done(doneText);
  }
  forgetUnshown(resources);
  forgetAbout(ids);
  void refresh(resources);
  return true;
}
