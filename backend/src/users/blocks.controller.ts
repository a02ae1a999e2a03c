import { OtherPlayerDto, PageQuery, type Block, type Page } from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { BlocksService } from './blocks.service.js';

@ApiTags('Blocks')
@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @ApiOperation({ summary: 'The players I have blocked' })
  list(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<Block>> {
    return this.blocks.list(viewer.id, query);
  }

  @Post()
  @ApiOperation({ summary: 'Block a player' })
  block(@Me() viewer: Viewer, @Body() { userId }: OtherPlayerDto): Promise<Block> {
    return this.blocks.block(viewer.id, userId);
  }

  @Delete(':userId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Unblock a player' })
  unblock(@Me() viewer: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.blocks.unblock(viewer.id, userId);
  }
}
