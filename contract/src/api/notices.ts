import type { PlayerSummary } from './users.js';
import type { NoticeGroup } from './notice-groups.js';

/** Each kind of notice, with the toggle that silences it. */
export const NOTICE_GROUP_OF = {
  connectionRequested: 'connections',
  connectionAccepted: 'connections',
  postCommented: 'comments',
  eventChanged: 'events',
  eventCancelled: 'events',
  eventSeatGiven: 'events',
  eventSeatRemoved: 'events',
  teamRequested: 'teams',
  teamInvited: 'teams',
  teamApproved: 'teams',
  teamCaptaincy: 'teams',
} as const satisfies Record<string, NoticeGroup>;
export type NoticeKind = keyof typeof NOTICE_GROUP_OF;

export interface Notice {
  id: string;
  kind: NoticeKind;
  actor: PlayerSummary | null;
  /** The player, post, event or team that the notice opens, by its group. */
  subjectId: string;
  /** The event's title or the team's name. An event's is `null` once the deleted event is erased. */
  title: string | null;
  read: boolean;
  createdAt: string;
}

export interface UnreadCount {
  count: number;
}

export interface NoticeServerEvents {
  'notice:new': Notice;
}
