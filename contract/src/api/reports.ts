import { Field } from '../rules/field.js';
import { choiceRule, Id, OneOf, Prose } from '../rules/fields.js';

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

const USUAL_REASONS = ['spam', 'abuse', 'scam', 'other'] as const;
const VENUE_REASONS = ['wrongDetails', 'closedDown', ...USUAL_REASONS] as const;
export type ReportReason = (typeof VENUE_REASONS)[number];

export const reportReasonsFor = (targetKind: unknown): readonly ReportReason[] =>
  targetKind === 'venue' ? VENUE_REASONS : USUAL_REASONS;

export type ReportStatus = 'open' | 'actioned' | 'dismissed';

export const REPORT_LIMITS = { note: { max: 1000 } } as const;

export class CreateReportDto {
  @OneOf(REPORT_TARGET_KINDS) targetKind!: ReportTargetKind;
  @Id() targetId!: string;
  @Field(
    {
      ...choiceRule(VENUE_REASONS),
      fault: (reason, input) => choiceRule(reportReasonsFor(input.targetKind)).fault(reason, input),
    },
    { missing: 'Choose a reason' },
  )
  reason!: ReportReason;
  @Prose(REPORT_LIMITS.note, { optional: true }) note?: string;
}

export interface Report {
  id: string;
  reporterId: string;
  targetKind: ReportTargetKind;
  targetId: string;
  reason: ReportReason;
  note: string;
  status: ReportStatus;
  createdAt: string;
}

const REPORT_DECISIONS = ['dismiss', 'remove', 'suspend', 'removeAndSuspend'] as const;
export type ReportDecision = (typeof REPORT_DECISIONS)[number];

/** The form with which a moderator closes a report. */
export class ReportDecisionDto {
  @OneOf(REPORT_DECISIONS) decision!: ReportDecision;
}

export class ModeratorActionQuery {
  /** The report from whose page the moderator started the action. */
  @Id({ optional: true }) reportId?: string;
}
