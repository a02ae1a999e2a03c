import { ModeratorActionQuery } from '@cuetown/contract';
import { Body, Get, Post, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Me, type Caller } from '../../accounts/caller.js';
import { IdParam } from '../../common/http/validation.js';
import { VenuesService } from '../../venues/venues.service.js';
import { ModeratorActions } from '../moderator-actions.service.js';
import { ConsoleRecords } from './console-records.service.js';
import { ConsolePages } from './moderators-only.js';
import { goTo, show, showRefused } from './replies.js';
import { readVenueForm, toVenueForm, type VenueForm } from './venue-form.js';

@ConsolePages('venues')
export class VenuePages {
  constructor(
    private readonly venues: VenuesService,
    private readonly records: ConsoleRecords,
    private readonly actions: ModeratorActions,
  ) {}

  @Get(':id')
  async form(
    @IdParam() id: string,
    @Query() { reportId }: ModeratorActionQuery,
    @Res() response: Response,
  ): Promise<void> {
    const pageData = await this.getPageData(id, reportId);
    show(response, 'venue', { ...pageData, values: toVenueForm(pageData.venue) });
  }

  @Post(':id')
  async correct(
    @Me() moderator: Caller,
    @IdParam() id: string,
    @Query() { reportId }: ModeratorActionQuery,
    @Body() values: VenueForm,
    @Res() response: Response,
  ): Promise<void> {
    try {
      await this.actions.correctVenue(
        { moderatorId: moderator.id, reportId },
        id,
        await readVenueForm(values),
      );
      goTo(response, '', 'correct');
    } catch (error) {
      showRefused(response, 'venue', error, await this.getPageData(id, reportId));
    }
  }

  @Get(':id/remove')
  async showRemovalPage(
    @IdParam() id: string,
    @Query() { reportId }: ModeratorActionQuery,
    @Res() response: Response,
  ): Promise<void> {
    show(response, 'remove-venue', await this.getPageData(id, reportId));
  }

  @Post(':id/remove')
  async removeVenue(
    @Me() moderator: Caller,
    @IdParam() id: string,
    @Query() { reportId }: ModeratorActionQuery,
    @Res() response: Response,
  ): Promise<void> {
    await this.actions.removeVenue({ moderatorId: moderator.id, reportId }, id);
    goTo(response, '', 'removeVenue');
  }

  private async getPageData(id: string, reportId?: string) {
    return {
      venue: await this.venues.find(id),
      report: reportId && (await this.records.report(reportId)).report,
    };
  }
}
