import {
  CONTENT_KINDS,
  DeleteContentDto,
  OlderThanQuery,
  PageQuery,
  RestoreContentDto,
  type ContentCounts,
  type CountedContent,
  type DeletedContent,
  type OwnItem,
  type Page,
} from '@cuetown/contract';
import { applyDecorators, Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiParam, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { OwnContentService } from './own-content.service.js';

const ByKind = (summary: string) =>
  applyDecorators(ApiOperation({ summary }), ApiParam({ name: 'kind', enum: [...CONTENT_KINDS] }));

@ApiTags('My content')
@Controller('own-content')
export class OwnContentController {
  constructor(private readonly content: OwnContentService) {}

  @Get()
  @ApiOperation({ summary: 'How many items of each kind I have' })
  counts(@Me() viewer: Viewer): Promise<ContentCounts> {
    return this.content.counts(viewer.id);
  }

  @Get(':kind')
  @ByKind('My items of one kind, newest first')
  list(@Me() viewer: Viewer, @Param('kind') kind: string, @Query() query: PageQuery): Promise<Page<OwnItem>> {
    return this.content.list(viewer.id, kind, query);
  }

  @Get(':kind/count')
  @ByKind('How many items deleting all, or all made before a moment, would take')
  count(
    @Me() viewer: Viewer,
    @Param('kind') kind: string,
    @Query() query: OlderThanQuery,
  ): Promise<CountedContent> {
    return this.content.count(viewer.id, kind, query);
  }

  @Post(':kind/delete')
  @HttpCode(200)
  @ByKind('Delete the chosen items, or all made before a moment')
  remove(
    @Me() viewer: Viewer,
    @Param('kind') kind: string,
    @Body() dto: DeleteContentDto,
  ): Promise<DeletedContent> {
    return this.content.remove(viewer.id, kind, dto);
  }

  @Post(':kind/restore')
  @HttpCode(204)
  @ByKind('Undo a deletion of posts, comments or listings')
  restore(
    @Me() viewer: Viewer,
    @Param('kind') kind: string,
    @Body() { ids }: RestoreContentDto,
  ): Promise<void> {
    return this.content.restore(viewer.id, kind, ids);
  }
}
