import {
  CreateListingDto,
  EditListingDto,
  ListingsQuery,
  OriginQuery,
  PageQuery,
  type Listing,
  type NearbyPage,
  type Page,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { ListingsService } from './listings.service.js';
import { MarketService } from './market.service.js';

@ApiTags('Market')
@Controller('listings')
export class ListingsController {
  constructor(
    private readonly market: MarketService,
    private readonly listings: ListingsService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Active and reserved listings within a radius, nearest first' })
  browse(@Me() viewer: Viewer, @Query() query: ListingsQuery): Promise<NearbyPage<Listing>> {
    return this.market.browse(viewer, query);
  }

  @Get('mine')
  @ApiOperation({ summary: 'My listings of every status, newest first' })
  mine(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<Listing>> {
    return this.market.mine(viewer, query);
  }

  @Get(':id')
  @ApiOperation({ summary: 'One listing; a removed one opens only for its seller' })
  read(@Me() viewer: Viewer, @IdParam() id: string, @Query() query: OriginQuery): Promise<Listing> {
    return this.market.read(viewer, id, query);
  }

  @Post()
  @ApiOperation({ summary: 'List something for sale in my home area' })
  create(@Me() viewer: Viewer, @Body() dto: CreateListingDto): Promise<Listing> {
    return this.listings.create(viewer, dto);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Edit my listing, or change its status' })
  edit(@Me() viewer: Viewer, @IdParam() id: string, @Body() dto: EditListingDto): Promise<Listing> {
    return this.listings.edit(viewer, id, dto);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my listing' })
  delete(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.listings.delete(viewer.id, id);
  }

  @Post(':id/restore')
  @HttpCode(204)
  @ApiOperation({ summary: 'Undo the deletion of my listing' })
  restore(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.listings.restore(viewer.id, [id]);
  }
}
