import { PageQuery, type Notice, type Page, type UnreadCount } from '@cuetown/contract';
import { Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { EvenIfSuspended } from '../accounts/access.guard.js';
import { Me, type Viewer } from '../accounts/caller.js';
import { NoticesService } from './notices.service.js';

@ApiTags('Notices')
@Controller('notices')
export class NoticesController {
  constructor(private readonly notices: NoticesService) {}

  @Get()
  @ApiOperation({ summary: 'My notices, newest first' })
  list(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<Notice>> {
    return this.notices.list(viewer.id, query);
  }

  @Get('unread')
  @ApiOperation({ summary: 'How many of my notices are unread' })
  countUnread(@Me() viewer: Viewer): Promise<UnreadCount> {
    return this.notices.countUnread(viewer.id);
  }

  @Post('read')
  @HttpCode(204)
  @EvenIfSuspended()
  @ApiOperation({ summary: 'Mark all my notices as read' })
  markRead(@Me() viewer: Viewer): Promise<void> {
    return this.notices.markRead(viewer.id);
  }
}
