import { ModeratorActionQuery, PageQuery, PURGE_AFTER_DAYS } from '@cuetown/contract';
import { Get, Post, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Me, type Caller } from '../../accounts/caller.js';
import { IdParam } from '../../common/http/validation.js';
import { ModeratorActions } from '../moderator-actions.service.js';
import { ConsoleRecords } from './console-records.service.js';
import { ConsolePages } from './moderators-only.js';
import { goTo, show } from './replies.js';

@ConsolePages('accounts')
export class AccountPages {
  constructor(
    private readonly records: ConsoleRecords,
    private readonly actions: ModeratorActions,
  ) {}

  @Get()
  async suspended(@Query() query: PageQuery, @Res() response: Response): Promise<void> {
    show(response, 'suspended', { page: await this.records.suspended(query) });
  }

  @Get(':id')
  async account(@IdParam() id: string, @Query() query: PageQuery, @Res() response: Response): Promise<void> {
    show(response, 'account', {
      ...(await this.records.account(id)),
      page: await this.records.reportsOn(id, query),
    });
  }

  @Get(':id/log')
  async log(
    @IdParam() accountId: string,
    @Query() query: PageQuery,
    @Res() response: Response,
  ): Promise<void> {
    show(response, 'log', {
      ...(await this.records.account(accountId)),
      page: await this.records.log(query, { accountId }),
    });
  }

  @Post(':id/suspend')
  async suspend(@Me() moderator: Caller, @IdParam() id: string, @Res() response: Response): Promise<void> {
    await this.actions.setSuspended({ moderatorId: moderator.id }, id, true);
    goTo(response, `/accounts/${id}`, 'suspend');
  }

  @Post(':id/reinstate')
  async reinstate(@Me() moderator: Caller, @IdParam() id: string, @Res() response: Response): Promise<void> {
    await this.actions.setSuspended({ moderatorId: moderator.id }, id, false);
    goTo(response, `/accounts/${id}`, 'reinstate');
  }

  @Get(':id/delete')
  async showDeletionPage(
    @IdParam() id: string,
    @Query() { reportId }: ModeratorActionQuery,
    @Res() response: Response,
  ): Promise<void> {
    show(response, 'delete-account', {
      ...(await this.records.account(id)),
      reportId,
      days: PURGE_AFTER_DAYS,
    });
  }

  @Post(':id/delete')
  async deleteAccount(
    @Me() moderator: Caller,
    @IdParam() id: string,
    @Query() { reportId }: ModeratorActionQuery,
    @Res() response: Response,
  ): Promise<void> {
    await this.actions.deleteAccount({ moderatorId: moderator.id, reportId }, id);
    goTo(response, `/accounts/${id}`, 'delete');
  }
}
