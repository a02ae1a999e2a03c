import type { Block, Page, PageQuery } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Not } from 'typeorm';
import { Contributions } from '../common/contributions/contributions.service.js';
import { Db } from '../common/db.service.js';
import { Paging } from '../common/paging.service.js';
import { notFound, refuseField } from '../common/refusal.js';
import { BlockEntity } from './entities/block.entity.js';
import { User } from './entities/user.entity.js';
import { notLeaving } from './visibility.js';
import { Visibility } from './visibility.service.js';

/** What a block ends in one feature, beyond what the visibility rule hides. */
export abstract class BlockEffect {
  /** Ends what `userId` has with things of `otherId`. It runs in the block's transaction, once each way round. */
  abstract onBlock(userId: string, otherId: string): Promise<void>;
}

const toBlock = ({ id, blockerId, blockedId, blockedName, createdAt }: BlockEntity): Block => ({
  id,
  blockerId,
  blockedId,
  displayName: blockedName,
  createdAt: createdAt.toISOString(),
});

@Injectable()
export class BlocksService {
  constructor(
    private readonly db: Db,
    private readonly paging: Paging,
    private readonly visibility: Visibility,
    private readonly contributions: Contributions,
  ) {}

  list(viewerId: string, query: PageQuery): Promise<Page<Block>> {
    const rows = sql`
      SELECT id, blocker_id AS "blockerId", blocked_id AS "blockedId", blocked_name AS "blockedName", created_at AS "createdAt"
      FROM blocks WHERE blocker_id = ${viewerId} AND ${notLeaving('blocked_id')}`;
    return this.paging.newestFirst({ list: 'blocks', query, rows, toItem: toBlock });
  }

  /** Someone who blocked first can be blocked back, or they could unblock, write and block again at will. */
  block(blockerId: string, blockedId: string): Promise<Block> {
    if (blockerId === blockedId)
      throw refuseField(400, 'invalid_input', 'userId', 'You cannot block yourself');
    return this.db.transaction(async () => {
      const visible = await this.visibility.hold(blockerId, blockedId);
      const blocked = await this.db.orm.findOneBy(User, { id: blockedId, status: Not('deleting') });
      if (!blocked) throw notFound('player');
      const blocker = await this.db.orm.findOneByOrFail(User, { id: blockerId });
      // An opposite block already hides both current names, so the names that it stored are reused.
      const opposite = await this.db.orm.findOneBy(BlockEntity, {
        blockerId: blockedId,
        blockedId: blockerId,
      });
      await this.db.insertOnce(BlockEntity, {
        blockerId,
        blockedId,
        blockerName: opposite?.blockedName ?? blocker.displayName,
        blockedName: opposite?.blockerName ?? blocked.displayName,
      });
      for (const effect of visible ? this.contributions.of(BlockEffect) : []) {
        await effect.onBlock(blockerId, blockedId);
        await effect.onBlock(blockedId, blockerId);
      }
      return toBlock(await this.db.orm.findOneByOrFail(BlockEntity, { blockerId, blockedId }));
    });
  }

  async unblock(blockerId: string, blockedId: string): Promise<void> {
    await this.db.orm.delete(BlockEntity, { blockerId, blockedId });
  }
}
