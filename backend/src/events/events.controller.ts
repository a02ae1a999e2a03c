import {
  CancelEventDto,
  CreateEventDto,
  EditEventDto,
  PageQuery,
  type EventDetail,
  type Page,
  type RosterEntry,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { EventEnding } from './event-ending.service.js';
import { EventPlanning } from './event-planning.service.js';
import { EventsService } from './events.service.js';
import { SeatsService } from './seats.service.js';

@ApiTags('Events')
@Controller('events')
export class EventsController {
  constructor(
    private readonly events: EventsService,
    private readonly planning: EventPlanning,
    private readonly ending: EventEnding,
    private readonly seats: SeatsService,
  ) {}

  @Post()
  @ApiOperation({ summary: 'Create an event, or a weekly series; answers its first date' })
  create(@Me() viewer: Viewer, @Body() dto: CreateEventDto): Promise<EventDetail> {
    return this.planning.create(viewer.id, dto);
  }

  @Get(':id')
  @ApiOperation({ summary: 'An event, with my own seat or place in line' })
  read(@Me() viewer: Viewer, @IdParam() id: string): Promise<EventDetail> {
    return this.events.read(viewer.id, id);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Edit my event; its players are told of a new time or place' })
  edit(@Me() viewer: Viewer, @IdParam() id: string, @Body() dto: EditEventDto): Promise<EventDetail> {
    return this.planning.edit(viewer.id, id, dto);
  }

  @Post(':id/cancel')
  @HttpCode(200)
  @ApiOperation({ summary: 'Cancel my event, or its series from this date on; its players are told' })
  cancel(@Me() viewer: Viewer, @IdParam() id: string, @Body() dto: CancelEventDto): Promise<EventDetail> {
    return this.ending.cancel(viewer.id, id, dto);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my event, cancelling it first if it is upcoming' })
  delete(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.ending.delete(viewer.id, id);
  }

  @Post(':id/join')
  @HttpCode(200)
  @ApiOperation({ summary: 'Take a seat; 409 `event_full` if there is none' })
  join(@Me() viewer: Viewer, @IdParam() id: string): Promise<EventDetail> {
    return this.seats.join(viewer.id, id, 'refuse');
  }

  @Post(':id/wait')
  @HttpCode(200)
  @ApiOperation({ summary: 'Join the waiting list, or take a seat if one is free' })
  wait(@Me() viewer: Viewer, @IdParam() id: string): Promise<EventDetail> {
    return this.seats.join(viewer.id, id, 'wait');
  }

  @Post(':id/leave')
  @HttpCode(200)
  @ApiOperation({ summary: 'Give up my seat or my place in line' })
  leave(@Me() viewer: Viewer, @IdParam() id: string): Promise<EventDetail> {
    return this.seats.leave(viewer.id, id);
  }

  @Get(':id/participants')
  @ApiOperation({ summary: 'The players whom I may know by name; for the organiser, the waiting list too' })
  roster(@Me() viewer: Viewer, @IdParam() id: string, @Query() query: PageQuery): Promise<Page<RosterEntry>> {
    return this.seats.roster(viewer.id, id, query);
  }

  @Delete(':id/participants/:userId')
  @ApiOperation({ summary: 'Remove a player from my event; they are told, and cannot rejoin' })
  remove(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @IdParam('userId') userId: string,
  ): Promise<EventDetail> {
    return this.seats.remove(viewer.id, id, userId);
  }
}
