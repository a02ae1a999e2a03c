import type { Sql } from 'sql-template-tag';

/** People who know a player, and so see them by name on a roster even while they are not discoverable. */
export abstract class Circle {
  /** Selects the `id` of each player whom the viewer knows through this feature. */
  abstract knownTo(viewerId: string): Sql;
}
