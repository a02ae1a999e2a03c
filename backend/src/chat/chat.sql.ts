import sql, { raw, type Sql } from 'sql-template-tag';
import { notLeaving } from '../users/visibility.js';

/** A member's conversations, each with its `other_id`, as a subquery. Each half reads one index in order. */
export const conversationsOf = (userId: string): Sql => sql`(
  SELECT * FROM (
    SELECT *, first_id AS member_id, second_id AS other_id FROM conversations
    UNION ALL SELECT *, second_id, first_id FROM conversations
  ) sides WHERE member_id = ${userId})`;

/** This row of `messages` counts as unread for `viewerId`. Messages from a player whom they blocked do not. */
export const isUnreadBy = (viewerId: string): Sql => sql`
  unread_by = ${viewerId} AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = sender_id)`;

/** The account in this column is being deleted with "Also erase my messages". Until the purge they are only hidden. */
export const erasesMessages = (column: string): Sql =>
  raw(
    `EXISTS (SELECT FROM accounts a WHERE a.id = ${column} AND a.status = 'deleting' AND a.erase_messages)`,
  );

/** The columns of a `MessageRow`, from `messages m`. */
export const MESSAGE_COLUMNS = sql`
  m.id, m.conversation_id AS "conversationId", m.client_id AS "clientId", m.text, m.photos, m.created_at AS "createdAt",
  CASE WHEN ${notLeaving('m.sender_id')} THEN m.sender_id END AS "senderId",
  m.deleted OR ${erasesMessages('m.sender_id')} AS deleted`;
