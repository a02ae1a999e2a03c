import {
  ChatDeletionsQuery,
  MarkReadDto,
  OpenConversationDto,
  PageQuery,
  type ChatDeletions,
  type Conversation,
  type Message,
  type Page,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { EvenIfSuspended } from '../accounts/access.guard.js';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { ConversationsService } from './conversations.service.js';
import { MessagesService } from './messages.service.js';

@ApiTags('Chat')
@Controller()
export class ChatController {
  constructor(
    private readonly conversations: ConversationsService,
    private readonly messages: MessagesService,
  ) {}

  @Get('conversations')
  @ApiOperation({ summary: 'My conversations that have messages, the latest first' })
  list(@Me() viewer: Viewer, @Query() query: PageQuery): Promise<Page<Conversation>> {
    return this.conversations.list(viewer.id, query);
  }

  @Post('conversations')
  @ApiOperation({ summary: 'Open my one conversation with a player, or our one about a listing' })
  open(@Me() viewer: Viewer, @Body() dto: OpenConversationDto): Promise<Conversation> {
    return this.conversations.open(viewer, dto);
  }

  @Get('conversations/unread')
  @ApiOperation({ summary: 'How many messages I have not read' })
  async countUnread(@Me() viewer: Viewer): Promise<{ count: number }> {
    return { count: await this.conversations.countUnread(viewer.id) };
  }

  @Get('conversations/deletions')
  @ApiOperation({ summary: 'The conversations in which messages were deleted since I last asked' })
  deletions(@Me() viewer: Viewer, @Query() { since }: ChatDeletionsQuery): Promise<ChatDeletions> {
    return this.conversations.deletionsSince(viewer.id, since);
  }

  @Get('conversations/:id')
  @ApiOperation({ summary: 'One of my conversations' })
  read(@Me() viewer: Viewer, @IdParam() id: string): Promise<Conversation> {
    return this.conversations.read(viewer.id, id);
  }

  @Get('conversations/:id/messages')
  @ApiOperation({ summary: 'Its messages, newest first; they are sent with the socket event "message:send"' })
  listMessages(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<Message>> {
    return this.messages.list(viewer.id, id, query);
  }

  @Post('conversations/:id/read')
  @HttpCode(204)
  @EvenIfSuspended()
  @ApiOperation({ summary: 'Mark its messages as read; their sender is not told' })
  markRead(@Me() viewer: Viewer, @IdParam() id: string, @Body() { until }: MarkReadDto): Promise<void> {
    return this.conversations.markRead(viewer.id, id, until);
  }

  @Delete('messages/:id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete my message, for both of us' })
  deleteMessage(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.messages.delete(viewer.id, id);
  }
}
