import { CreatePostDto, OriginQuery, PostsQuery, type Page, type Post as PostReply } from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Post, Put, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { FeedService } from './feed.service.js';
import { LikesService } from './likes.service.js';
import { OwnPosts } from './own-posts.service.js';
import { PostsService } from './posts.service.js';

@ApiTags('Posts')
@Controller('posts')
export class PostsController {
  constructor(
    private readonly feed: FeedService,
    private readonly posts: PostsService,
    private readonly ownPosts: OwnPosts,
    private readonly likes: LikesService,
  ) {}

  @Get()
  @ApiOperation({ summary: "The feed, or one player's or business's posts, newest first" })
  list(@Me() viewer: Viewer, @Query() query: PostsQuery): Promise<Page<PostReply>> {
    return query.authorId || query.businessId
      ? this.feed.writtenBy(viewer, query)
      : this.feed.feed(viewer, query);
  }

  @Post()
  @ApiOperation({ summary: 'Write a post, or an update as my business' })
  create(@Me() viewer: Viewer, @Body() dto: CreatePostDto): Promise<PostReply> {
    return this.posts.create(viewer, dto);
  }

  @Get(':id')
  @ApiOperation({ summary: 'One post' })
  read(@Me() viewer: Viewer, @IdParam() id: string, @Query() query: OriginQuery): Promise<PostReply> {
    return this.feed.read(viewer, id, query);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my post, with its files, comments and likes' })
  delete(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.ownPosts.delete(viewer.id, id);
  }

  @Post(':id/restore')
  @HttpCode(204)
  @ApiOperation({ summary: 'Undo my deletion of a post' })
  restore(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.ownPosts.restore(viewer.id, [id]);
  }

  @Put(':id/like')
  @HttpCode(204)
  @ApiOperation({ summary: 'Like a post' })
  like(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.likes.like(viewer.id, id);
  }

  @Delete(':id/like')
  @HttpCode(204)
  @ApiOperation({ summary: 'Take my like back' })
  unlike(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.likes.unlike(viewer.id, id);
  }
}
