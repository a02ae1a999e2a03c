/** The notification toggles in Settings. */
export const NOTICE_GROUPS = ['messages', 'connections', 'comments', 'events', 'teams'] as const;
export type NoticeGroup = (typeof NOTICE_GROUPS)[number];
