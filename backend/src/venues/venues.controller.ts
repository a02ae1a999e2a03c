import {
  CreateVenueDto,
  EditVenueDto,
  NearbyVenuesQuery,
  OriginQuery,
  PageQuery,
  VenueMapQuery,
  type NearbyPage,
  type NearbyVenue,
  type Page,
  type PlayerSummary,
  type VenueDetail,
  type VenueMap,
  type VenueSuggestion,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Put, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { RegularsService } from './regulars.service.js';
import { SuggestionsService } from './suggestions.service.js';
import { VenueEditing } from './venue-editing.service.js';
import { VenueMapService } from './venue-map.service.js';
import { VenuesService } from './venues.service.js';

@ApiTags('Places')
@Controller('venues')
export class VenuesController {
  constructor(
    private readonly venues: VenuesService,
    private readonly editing: VenueEditing,
    private readonly venueMap: VenueMapService,
    private readonly regulars: RegularsService,
    private readonly suggestions: SuggestionsService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Venues within a radius, nearest first' })
  nearby(@Me() viewer: Viewer, @Query() query: NearbyVenuesQuery): Promise<NearbyPage<NearbyVenue>> {
    return this.venues.nearby(viewer, query);
  }

  @Get('map')
  @ApiOperation({ summary: 'The venues in a view, clustered when there are many' })
  map(@Query() query: VenueMapQuery): Promise<VenueMap> {
    return this.venueMap.read(query);
  }

  @Get('suggestions')
  @ApiOperation({ summary: 'Places that nobody has added, nearest first (© OpenStreetMap contributors)' })
  suggest(@Me() viewer: Viewer, @Query() query: OriginQuery): Promise<Page<VenueSuggestion>> {
    return this.suggestions.list(viewer, query);
  }

  @Post()
  @ApiOperation({ summary: 'Add a venue; a duplicate is refused with 409 and `existingVenueId`' })
  create(@Me() viewer: Viewer, @Body() dto: CreateVenueDto): Promise<VenueDetail> {
    return this.editing.create(viewer.id, dto);
  }

  @Get(':id')
  @ApiOperation({ summary: 'One venue' })
  detail(@Me() viewer: Viewer, @IdParam() id: string): Promise<VenueDetail> {
    return this.venues.detail(viewer.id, id);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Edit a venue that I added' })
  edit(@Me() viewer: Viewer, @IdParam() id: string, @Body() dto: EditVenueDto): Promise<VenueDetail> {
    return this.editing.edit(viewer.id, id, dto);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete a venue that I added; one that is in use loses only its author' })
  remove(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.editing.remove(viewer.id, [id]);
  }

  @Post(':id/confirm')
  @HttpCode(200)
  @ApiOperation({ summary: "Say that a venue's details are right" })
  confirm(@Me() viewer: Viewer, @IdParam() id: string): Promise<VenueDetail> {
    return this.editing.confirm(viewer.id, id);
  }

  @Get(':id/regulars')
  @ApiOperation({ summary: 'The discoverable players who play here' })
  listRegulars(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<PlayerSummary>> {
    return this.regulars.list(viewer.id, id, query);
  }

  @Put(':id/regulars/me')
  @ApiOperation({ summary: 'Say that I play here' })
  join(@Me() viewer: Viewer, @IdParam() id: string): Promise<VenueDetail> {
    return this.regulars.join(viewer.id, id);
  }

  @Delete(':id/regulars/me')
  @ApiOperation({ summary: 'Say that I no longer play here' })
  leave(@Me() viewer: Viewer, @IdParam() id: string): Promise<VenueDetail> {
    return this.regulars.leave(viewer.id, id);
  }
}
