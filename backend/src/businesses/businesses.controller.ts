import {
  BusinessesQuery,
  CreateBusinessDto,
  EditBusinessDto,
  type Business,
  type Page,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { BusinessesService } from './businesses.service.js';

@ApiTags('Businesses')
@Controller('businesses')
export class BusinessesController {
  constructor(private readonly businesses: BusinessesService) {}

  @Get()
  @ApiOperation({ summary: 'My businesses, or those linked to a venue' })
  list(@Me() viewer: Viewer, @Query() query: BusinessesQuery): Promise<Page<Business>> {
    return this.businesses.list(viewer.id, query);
  }

  @Get(':id')
  @ApiOperation({ summary: "A business's profile" })
  read(@Me() viewer: Viewer, @IdParam() id: string): Promise<Business> {
    return this.businesses.read(viewer.id, id);
  }

  @Post()
  @ApiOperation({ summary: 'Create a business' })
  create(@Me() viewer: Viewer, @Body() dto: CreateBusinessDto): Promise<Business> {
    return this.businesses.create(viewer.id, dto);
  }

  @Patch(':id')
  @ApiOperation({ summary: 'Edit my business' })
  edit(@Me() viewer: Viewer, @IdParam() id: string, @Body() dto: EditBusinessDto): Promise<Business> {
    return this.businesses.edit(viewer.id, id, dto);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my business and its updates, and cancel its upcoming events' })
  delete(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.businesses.delete(viewer.id, id);
  }
}
