/** The kinds that My content lists. */
export const CONTENT_KINDS = [
  'post',
  'comment',
  'like',
  'listing',
  'message',
  'event',
  'venue',
  'team',
  'business',
  'practice',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];
