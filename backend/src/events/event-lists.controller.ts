import {
  NearbyEventsQuery,
  PageQuery,
  type EventSummary,
  type NearbyPage,
  type Page,
} from '@cuetown/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import sql from 'sql-template-tag';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { EventsService } from './events.service.js';
import { NearbyEventsService } from './nearby-events.service.js';

@ApiTags('Events')
@Controller()
export class EventListsController {
  constructor(
    private readonly events: EventsService,
    private readonly nearbyEvents: NearbyEventsService,
  ) {}

  @Get('events')
  @ApiOperation({ summary: "Upcoming events within a radius, by the venue's day, then distance" })
  nearby(@Me() viewer: Viewer, @Query() query: NearbyEventsQuery): Promise<NearbyPage<EventSummary>> {
    return this.nearbyEvents.page(viewer, query);
  }

  @Get('events/going')
  @ApiOperation({ summary: 'The events at which I have a seat or wait for one, soonest first' })
  going(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<EventSummary>> {
    return this.events.mine(viewer.id, 'going', query);
  }

  @Get('events/hosting')
  @ApiOperation({ summary: 'The events that I organise, soonest first' })
  hosting(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<EventSummary>> {
    return this.events.mine(viewer.id, 'hosting', query);
  }

  @Get('venues/:id/events')
  @ApiOperation({ summary: "A venue's upcoming events" })
  ofVenue(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<EventSummary>> {
    return this.events.upcomingWhere(viewer.id, sql`e.venue_id = ${id}`, query);
  }

  @Get('businesses/:id/events')
  @ApiOperation({ summary: "A business's upcoming events" })
  ofBusiness(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<EventSummary>> {
    return this.events.upcomingWhere(viewer.id, sql`e.business_id = ${id}`, query);
  }
}
