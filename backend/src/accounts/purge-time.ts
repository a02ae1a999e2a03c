import { PURGE_AFTER_DAYS } from '@cuetown/contract';

export const GRACE_PERIOD_HOURS = PURGE_AFTER_DAYS * 24;

export const getPurgeTime = (requestedAt: Date): string =>
  new Date(requestedAt.getTime() + GRACE_PERIOD_HOURS * 3_600_000).toISOString();
