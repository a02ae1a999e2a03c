import sql from 'sql-template-tag';
import type { Db } from '../common/db.service.js';
import { refuseField } from '../common/refusal.js';

/** Refuses an optional link to a venue that is gone, and keeps the venue there until the transaction ends. */
export async function holdLinkedVenue(db: Db, field: string, venueId?: string | null): Promise<void> {
  if (venueId && !(await db.row(sql`SELECT FROM venues WHERE id = ${venueId} FOR KEY SHARE`)))
    throw refuseField(404, 'not_found', field, 'This venue is not available');
}
