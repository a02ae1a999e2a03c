import {
  CreateTeamDto,
  EditTeamDto,
  PageQuery,
  TeamsQuery,
  type EventSummary,
  type Page,
  type Team,
  type TeamSummary,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { TeamEditing } from './team-editing.service.js';
import { TeamEvents } from './team-events.service.js';
import { TeamsService } from './teams.service.js';

@ApiTags('Teams')
@Controller('teams')
export class TeamsController {
  constructor(
    private readonly teams: TeamsService,
    private readonly editing: TeamEditing,
    private readonly events: TeamEvents,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Search teams by name' })
  search(@Me() viewer: Viewer, @Query() query: TeamsQuery): Promise<Page<TeamSummary>> {
    return this.teams.search(viewer.id, query);
  }

  @Get('mine')
  @ApiOperation({ summary: 'The teams that I am in, am invited to, or have asked to join' })
  mine(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<TeamSummary>> {
    return this.teams.mine(viewer.id, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'A team with its members' })
  read(@Me() viewer: Viewer, @IdParam() id: string): Promise<Team> {
    return this.teams.read(viewer.id, id);
  }

  @Post()
  @ApiOperation({ summary: 'Create a team, with me as its captain' })
  create(@Me() viewer: Viewer, @Body() dto: CreateTeamDto): Promise<Team> {
    return this.editing.create(viewer.id, dto);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Edit a team that I captain' })
  edit(@Me() viewer: Viewer, @IdParam() id: string, @Body() dto: EditTeamDto): Promise<Team> {
    return this.editing.edit(viewer.id, id, dto);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete a team that I captain' })
  delete(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.editing.delete(viewer.id, id);
  }

  @Get(':id/events')
  @ApiOperation({ summary: "A team's upcoming linked events" })
  linkedEvents(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<EventSummary>> {
    return this.events.list(viewer.id, id, query);
  }

  @Put(':id/events/:eventId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Link an upcoming event to a team that I captain' })
  link(@Me() viewer: Viewer, @IdParam() id: string, @IdParam('eventId') eventId: string): Promise<void> {
    return this.events.link(viewer.id, id, eventId);
  }

  @Delete(':id/events/:eventId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Unlink an event' })
  unlink(@Me() viewer: Viewer, @IdParam() id: string, @IdParam('eventId') eventId: string): Promise<void> {
    return this.events.unlink(viewer.id, id, eventId);
  }
}
