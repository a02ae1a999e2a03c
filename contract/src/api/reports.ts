export const REPORT_TARGET_KINDS = [
  'user',
  'post',
  'comment',
  'listing',
  'event',
  'message',
  'venue',
  'team',
  'business',
] as const;
export type ReportTargetKind = (typeof REPORT_TARGET_KINDS)[number];

export const REPORT_REASONS = ['spam', 'abuse', 'scam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export type ReportStatus = 'open' | 'actioned' | 'dismissed';
