import type { ContentKind } from '@cuetown/contract';
import type { Sql } from 'sql-template-tag';

/** One kind of thing that My content lists and deletes. */
export abstract class OwnContent {
  abstract readonly kind: ContentKind;

  /**
   * Selects the user's undeleted items, whoever has blocked whom, with these columns:
   * `id`, `"createdAt"`, `text` (its title or text, or ''), `photo` (a stored photo as jsonb, or null),
   * `"opensId"` (the post, conversation or other thing that a tap opens, or null)
   * and, for events and practice entries, their calendar `date` as text. Posts and likes add `"hasVideo"`.
   */
  abstract rows(userId: string): Sql;

  /** Deletes these items of `rows`, with the same effects as deleting each where it is shown. Runs in a transaction. */
  abstract remove(userId: string, ids: string[]): Promise<void>;

  /** For the kinds that offer Undo: brings back what `remove` just took, or refuses. */
  restore?(userId: string, ids: string[]): Promise<void>;
}
