import type { Device, Page, PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Caller } from '../accounts/caller.js';
import type { Session } from '../accounts/entities/session.entity.js';
import { SessionsService } from '../accounts/sessions.service.js';
import { Paging } from '../common/paging.service.js';
import { notFound } from '../common/refusal.js';

@Injectable()
export class DevicesService {
  constructor(
    private readonly paging: Paging,
    private readonly sessions: SessionsService,
  ) {}

  list(caller: Caller, query: PageQuery): Promise<Page<Device>> {
    return this.paging.newestFirst({
      list: 'devices',
      query,
      rows: sql`
        SELECT id, device_name AS "deviceName", created_at AS "createdAt", refreshed_at AS "refreshedAt"
        FROM sessions WHERE account_id = ${caller.id}`,
      toItem: (session: Session) => ({
        id: session.id,
        name: session.deviceName,
        isThisOne: session.id === caller.sessionId,
        createdAt: session.createdAt.toISOString(),
        lastSeenAt: session.refreshedAt.toISOString(),
      }),
    });
  }

  async signOut(caller: Caller, sessionId: string): Promise<void> {
    if (!(await this.sessions.end(caller.id, sessionId))) throw notFound('device');
  }
}
