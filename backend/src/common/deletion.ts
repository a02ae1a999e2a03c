import { UNDO_SECONDS } from '@cuetown/contract';
import { raw, type Sql } from 'sql-template-tag';
import { Refusal } from './refusal.js';

const ERASE_AFTER_MINUTES = 10;
const BATCH_ROWS = 500;

/** Whether the deletion recorded in this column can still be undone. */
export const undoable = (column: string): Sql =>
  raw(`${column} > now() - interval '${UNDO_SECONDS} seconds'`);

/** Whether a sweep should now erase what was deleted at the time in this column. */
export const dueForErasure = (column: string): Sql =>
  raw(`${column} < now() - interval '${ERASE_AFTER_MINUTES} minutes'`);

export const tooLateToUndo = () =>
  new Refusal(
    404,
    'undo_expired',
    `A deletion can be undone only by its author, within ${UNDO_SECONDS} seconds`,
  );

/** Repeats a step, which says how many rows it dealt with, until there are none left. */
export async function inBatches(step: (limit: number) => Promise<number>): Promise<void> {
  while ((await step(BATCH_ROWS)) > 0);
}
