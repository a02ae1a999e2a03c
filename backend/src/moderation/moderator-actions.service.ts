import { isDeepStrictEqual } from 'node:util';
import type { EditVenueDto, ReportDecision, ReportTargetKind, Venue } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { In, Not, type FindOptionsWhere } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { Account } from '../accounts/entities/account.entity.js';
import { Db } from '../common/db.service.js';
import { forbidden, notFound, Refusal } from '../common/refusal.js';
import { AccountDeletion } from '../own-data/account-deletion.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { VenueEditing } from '../venues/venue-editing.service.js';
import { VenuesService } from '../venues/venues.service.js';
import type { ModeratorAction } from './entities/log-entry.entity.js';
import { ReportEntity } from './entities/report.entity.js';
import { ReportTargets, type Target } from './report-targets.service.js';
import { ReportsService } from './reports.service.js';

/** Who acts, and in answer to which report. */
interface Cause {
  moderatorId: string;
  reportId?: string;
}

type Subject = Target & { authorId?: string | null };

/** Content of these kinds outlives its author's account, so a report on it still needs a decision. */
const RETAINED_TARGET_KINDS: ReportTargetKind[] = ['venue', 'team', 'message'];

const account = (id: string): Subject => ({ targetKind: 'user', targetId: id, authorId: id });
const venue = (id: string): Target => ({ targetKind: 'venue', targetId: id });

const detailsOf = ({ point, timeZone, confirmedAt, gameTypes, ...details }: Venue) => ({
  ...details,
  gameTypes: new Set(gameTypes),
});

/** Each action is one transaction with its line in the log. */
@Injectable()
export class ModeratorActions {
  constructor(
    private readonly db: Db,
    private readonly accounts: AccountsService,
    private readonly deletion: AccountDeletion,
    private readonly realtime: RealtimeGateway,
    private readonly venues: VenuesService,
    private readonly venueEditing: VenueEditing,
    private readonly reports: ReportsService,
    private readonly targets: ReportTargets,
  ) {}

  decide(cause: Required<Cause>, decision: ReportDecision): Promise<void> {
    return this.inTurn(async () => {
      const report = await this.db.orm.findOneBy(ReportEntity, { id: cause.reportId });
      if (!report) throw notFound('report');
      if (report.status !== 'open')
        throw new Refusal(409, 'report_closed', 'This report has already been closed');
      if (decision === 'dismiss') await this.log(cause, decision, report);
      if (decision === 'suspend' || decision === 'removeAndSuspend') {
        if (!report.authorId) throw notFound('account');
        await this.setSuspended(cause, report.authorId, true);
      }
      if (decision === 'remove' || decision === 'removeAndSuspend') await this.remove(cause, report);
      await this.reports.close({ id: report.id }, decision === 'dismiss' ? 'dismissed' : 'actioned');
    });
  }

  /** An account that is being deleted stays so: what changes is the status that "Keep my account" gives it. */
  setSuspended(cause: Cause, id: string, suspended: boolean): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.lockAnother(cause, id);
      const column = before.status === 'deleting' ? 'statusIfKept' : 'status';
      const status = suspended ? 'suspended' : 'active';
      if (before[column] === status && !cause.reportId) return;
      await this.db.orm.update(Account, id, { [column]: status });
      await this.log(cause, suspended ? 'suspend' : 'reinstate', account(id));
      this.realtime.emit([id], 'account:update', { readOnly: suspended });
    });
  }

  deleteAccount(cause: Cause, id: string): Promise<void> {
    return this.inTurn(async () => {
      await this.lockAnother(cause, id);
      await this.deletion.request(id, { byModerator: true });
      await this.log(await this.verifyCause(cause, { authorId: id }), 'delete', account(id));
      await this.reports.close({ authorId: id, targetKind: Not(In(RETAINED_TARGET_KINDS)) }, 'actioned');
    });
  }

  /** Closes the report that asked for the correction, if one did. */
  correctVenue(cause: Cause, id: string, dto: EditVenueDto): Promise<void> {
    return this.inTurn(async () => {
      const before = await this.venues.find(id);
      await this.venueEditing.correct(id, dto);
      const after = await this.venues.find(id);
      const corrected = !isDeepStrictEqual(detailsOf(before), detailsOf(after));
      const moved = !isDeepStrictEqual(before.point, after.point);
      if (!corrected && !moved)
        throw new Refusal(400, 'unchanged', 'These are the details that the venue has already');

      const verifiedCause = await this.verifyCause(cause, venue(id));
      if (corrected) await this.log(verifiedCause, 'correct', venue(id));
      if (moved) await this.log(verifiedCause, 'move', venue(id));
      if (verifiedCause.reportId) await this.reports.close({ id: verifiedCause.reportId }, 'actioned');
    });
  }

  removeVenue(cause: Cause, id: string): Promise<void> {
    return this.inTurn(async () => {
      const target = venue((await this.venues.find(id)).id);
      await this.remove(await this.verifyCause(cause, target), target);
    });
  }

  /** Drops `reportId`, which comes from a query string, unless that report matches `where`. */
  private async verifyCause(
    { moderatorId, reportId }: Cause,
    where: FindOptionsWhere<ReportEntity>,
  ): Promise<Cause> {
    const isMatch = reportId && (await this.db.orm.existsBy(ReportEntity, { ...where, id: reportId }));
    return isMatch ? { moderatorId, reportId } : { moderatorId };
  }

  private async remove(cause: Cause, subject: Subject): Promise<void> {
    const { targetKind, targetId } = subject;
    // The log's reference holds the author's account, which every write locks before their content.
    await this.log(cause, 'remove', subject);
    await this.targets.takeDown(subject);
    // Clearing a profile does not answer the reports on how its player behaves.
    if (targetKind !== 'user') await this.reports.close({ targetKind, targetId }, 'actioned');
  }

  private async lockAnother({ moderatorId }: Cause, id: string): Promise<Account> {
    if (id === moderatorId) throw forbidden('Only another moderator can do this to your account');
    const found = await this.accounts.lock({ id });
    if (found.status === 'deleting' && !found.statusIfKept)
      throw new Refusal(409, 'account_deleting', 'This account has already been deleted for good');
    return found;
  }

  private async log(
    cause: Cause,
    action: ModeratorAction,
    { targetKind, targetId, authorId }: Subject,
  ): Promise<void> {
    await this.db.rows(sql`
      INSERT INTO moderation_log (moderator_id, report_id, action, target_kind, account_id, venue_id)
      VALUES (${cause.moderatorId}, ${cause.reportId}, ${action}, ${targetKind}, ${authorId},
        (SELECT id FROM venues WHERE id = ${targetId}))`);
  }

  /** Moderators are few, so one lock for all of them settles every race between two. */
  private inTurn(action: () => Promise<void>): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.lock('moderation');
      await action();
    });
  }
}
