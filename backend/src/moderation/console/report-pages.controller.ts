import { PageQuery, ReportDecisionDto } from '@cuetown/contract';
import { Body, Get, Param, Post, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Me, type Caller } from '../../accounts/caller.js';
import { RateLimit } from '../../accounts/rate-limit.guard.js';
import { IdParam } from '../../common/http/validation.js';
import { sendMediaFile } from '../../media/send-media-file.js';
import { ModeratorActions } from '../moderator-actions.service.js';
import { ReportsService } from '../reports.service.js';
import { ConsoleRecords } from './console-records.service.js';
import { ConsolePages } from './moderators-only.js';
import { goTo, show } from './replies.js';

@ConsolePages()
export class ReportPages {
  constructor(
    private readonly records: ConsoleRecords,
    private readonly reports: ReportsService,
    private readonly actions: ModeratorActions,
  ) {}

  @Get()
  async queue(@Query() query: PageQuery, @Res() response: Response): Promise<void> {
    show(response, 'queue', await this.records.queue(query));
  }

  @Get('reports/:id')
  async report(@IdParam() reportId: string, @Res() response: Response): Promise<void> {
    const log = await this.records.log({}, { reportId });
    show(response, 'report', { ...(await this.records.report(reportId)), entries: log.items });
  }

  @Get('reports/:id/files/:name')
  @RateLimit(6000, 1)
  async file(@IdParam() id: string, @Param('name') name: string, @Res() response: Response): Promise<void> {
    await sendMediaFile(response, await this.reports.pathOfKept(id, name));
  }

  @Post('reports/:id')
  async decide(
    @Me() moderator: Caller,
    @IdParam() reportId: string,
    @Body() { decision }: ReportDecisionDto,
    @Res() response: Response,
  ): Promise<void> {
    await this.actions.decide({ moderatorId: moderator.id, reportId }, decision);
    goTo(response, '', decision);
  }

  @Get('log')
  async log(@Query() query: PageQuery, @Res() response: Response): Promise<void> {
    show(response, 'log', { page: await this.records.log(query) });
  }
}
