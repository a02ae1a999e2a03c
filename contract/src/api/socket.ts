import type { ChatServerEvents } from './chat.js';
import type { ErrorReply } from './common.js';
import type { EventServerEvents } from './events.js';
import type { NoticeServerEvents } from './notices.js';
import type { TeamServerEvents } from './teams.js';
import type { AccountServerEvents } from './users.js';

/** Every event that the server sends, with its payload. */
export type ServerEvents = AccountServerEvents &
  ChatServerEvents &
  EventServerEvents &
  NoticeServerEvents &
  TeamServerEvents;

export type Acknowledgement<Reply> = ({ ok: true } & Reply) | { ok: false; error: ErrorReply };
