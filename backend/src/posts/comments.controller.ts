import { CreateCommentDto, PageQuery, type Page, type PostComment } from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { CommentsService } from './comments.service.js';

@ApiTags('Posts')
@Controller()
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Get('posts/:id/comments')
  @ApiOperation({ summary: "A post's comments, newest first" })
  list(
    @Me() viewer: Viewer,
    @IdParam() postId: string,
    @Query() query: PageQuery,
  ): Promise<Page<PostComment>> {
    return this.comments.list(viewer.id, postId, query);
  }

  @Post('posts/:id/comments')
  @ApiOperation({ summary: 'Comment on a post; its author is told' })
  create(
    @Me() viewer: Viewer,
    @IdParam() postId: string,
    @Body() dto: CreateCommentDto,
  ): Promise<PostComment> {
    return this.comments.create(viewer.id, postId, dto);
  }

  @Delete('comments/:id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my comment, or remove one from my post' })
  delete(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.comments.delete(viewer.id, id);
  }

  @Post('comments/:id/restore')
  @HttpCode(204)
  @ApiOperation({ summary: 'Undo my deletion of my own comment' })
  restore(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.comments.restore(viewer.id, [id]);
  }
}
