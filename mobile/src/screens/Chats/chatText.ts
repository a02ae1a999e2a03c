import type { Conversation } from '@cuetown/contract';
import { i18n } from '../../i18n';

export const otherNameIn = ({ player }: Conversation): string =>
  player?.displayName ?? i18n.t('common.deletedUser');

/** The title of the listing that a conversation is about, if it is about one. */
export const subjectOf = ({ listingId, listingTitle }: Conversation): string | null =>
  listingId && (listingTitle ?? i18n.t('chat.erasedListing'));

/** A message's text, or what stands in for it. One with no content at all held a deleted user's photos. */
export function gistOf({
  text,
  photos,
  deleted,
}: {
  text: string;
  photos: unknown[];
  deleted?: boolean;
}): string {
  if (deleted) return i18n.t('chat.deleted');
  return (
    text || (photos.length > 0 ? i18n.t('chat.photos', { count: photos.length }) : i18n.t('chat.photoGone'))
  );
}
