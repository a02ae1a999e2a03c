import type { ContentKind } from '@cuetown/contract';
import type { Resource } from './cache';

/** The resources that list, quote or count each kind of content, and that its deletion therefore changes. */
export const AFFECTED_RESOURCES: Record<ContentKind, readonly Resource[]> = {
  post: ['posts', 'comments', 'notices'],
  comment: ['comments', 'posts', 'notices'],
  like: ['posts'],
  listing: ['listings', 'conversations'],
  message: ['messages', 'conversations'],
  event: ['events', 'teams', 'notices', 'tonight'],
  venue: ['venues', 'tonight'],
  regular: ['venues', 'players'],
  team: ['teams', 'notices'],
  business: ['businesses', 'posts', 'events', 'tonight'],
  practice: ['practice'],
};
