import {
  NOTICE_GROUP_OF,
  type Notice,
  type NoticeKind,
  type Page,
  type PageQuery,
  type UnreadCount,
} from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { MailService, type Letter } from '../mail/mail.service.js';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';
import { PlayerMapper, playerOf, type PlayerRow } from '../users/player.mapper.js';
import { NoticeEntity } from './entities/notice.entity.js';
import { selectVisibleNotices } from './notices.sql.js';

export interface News {
  kind: NoticeKind;
  subjectId: string;
  actorId?: string;
  causeId?: string;
  /** An event's title or a team's name. Never a comment's or a message's text, which its author may delete. */
  title?: string;
  /** Mails this too, to those who get the notice. */
  letter?: Omit<Letter, 'to'>;
}

type NoticeRow = Omit<NoticeEntity, 'actorId' | 'causeId'> & { actor: PlayerRow | null };

const COLUMNS = sql`
  n.id, n.user_id AS "userId", n.kind, n.subject_id AS "subjectId", n.title, n.read, n.created_at AS "createdAt",
  ${playerOf('n.actor_id')} AS actor`;

@Injectable()
export class NoticesService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly players: PlayerMapper,
    private readonly realtime: RealtimeGateway,
    private readonly mail: MailService,
  ) {}

  /** Stores and delivers a notice to each of these users who has not silenced its kind, and is not its actor. */
  async send(userIds: string[], { kind, subjectId, actorId, causeId, title, letter }: News): Promise<void> {
    const sent = await this.db.rows<NoticeRow & { email: string }>(sql`
      INSERT INTO notices AS n (user_id, kind, subject_id, actor_id, cause_id, title)
      SELECT id, ${kind}, ${subjectId}, ${actorId}, ${causeId}, ${title} FROM users
      WHERE id = ANY(${userIds.filter((id) => id !== actorId)}) AND status <> 'deleting'
        AND ${NOTICE_GROUP_OF[kind]} <> ALL(muted_notices)
      RETURNING ${COLUMNS}, (SELECT email FROM accounts WHERE id = n.user_id)`);
    for (const row of sent) {
      this.realtime.emit([row.userId], 'notice:new', this.toNotice(row));
      if (letter) await this.mail.queue({ ...letter, to: row.email });
    }
  }

  /** Removes the notices about, or caused by, things that are gone. */
  async withdraw(ids: string[]): Promise<void> {
    await this.db.rows(sql`DELETE FROM notices WHERE subject_id = ANY(${ids}) OR cause_id = ANY(${ids})`);
  }

  /** Removes the notices about deleted subjects, except those of `keptKind`, which later lose only their title. */
  async withdrawExceptKind(subjectIds: string[], keptKind: NoticeKind): Promise<void> {
    await this.db.rows(
      sql`DELETE FROM notices WHERE subject_id = ANY(${subjectIds}) AND kind <> ${keptKind}`,
    );
    await this.db.rows(
      sql`UPDATE notices SET subject_deleted_at = now() WHERE subject_id = ANY(${subjectIds})`,
    );
  }

  async renameSubject(subjectId: string, title: string): Promise<void> {
    await this.db.rows(
      sql`UPDATE notices SET title = ${title} WHERE subject_id = ${subjectId} AND title <> ${title}`,
    );
  }

  list(viewerId: string, query: PageQuery): Promise<Page<Notice>> {
    const rows = sql`SELECT ${COLUMNS} FROM ${selectVisibleNotices(viewerId)}`;
    return this.paging.newestFirst({
      list: 'notices',
      query,
      rows,
      toItem: (row: NoticeRow) => this.toNotice(row),
    });
  }

  async countUnread(viewerId: string): Promise<UnreadCount> {
    return { count: await this.db.count(sql`SELECT FROM ${selectVisibleNotices(viewerId)} AND NOT n.read`) };
  }

  async markRead(viewerId: string): Promise<void> {
    await this.db.orm.update(NoticeEntity, { userId: viewerId, read: false }, { read: true });
  }

  private toNotice({ id, kind, actor, subjectId, title, read, createdAt }: NoticeRow): Notice {
    return {
      id,
      kind,
      actor: actor && this.players.toSummary(actor),
      subjectId,
      title,
      read,
      createdAt: createdAt.toISOString(),
    };
  }
}
