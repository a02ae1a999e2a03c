import {
  ConnectionsQuery,
  OtherPlayerDto,
  type Connection,
  type ConnectionCounts,
  type Page,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { RateLimit } from '../accounts/rate-limit.guard.js';
import { IdParam } from '../common/http/validation.js';
import { ConnectionsService } from './connections.service.js';

@ApiTags('Connections')
@Controller('connections')
export class ConnectionsController {
  constructor(private readonly connections: ConnectionsService) {}

  @Get()
  @ApiOperation({ summary: 'My connections, or the requests that I received or sent' })
  list(@Me() viewer: Viewer, @Query() query: ConnectionsQuery): Promise<Page<Connection>> {
    return this.connections.list(viewer.id, query);
  }

  @Get('counts')
  @ApiOperation({ summary: 'How long each of those lists is' })
  count(@Me() viewer: Viewer): Promise<ConnectionCounts> {
    return this.connections.count(viewer.id);
  }

  @Post()
  @RateLimit(100, 60)
  @ApiOperation({ summary: 'Ask a player to connect' })
  request(@Me() viewer: Viewer, @Body() { userId }: OtherPlayerDto): Promise<Connection> {
    return this.connections.request(viewer.id, userId);
  }

  @Post(':userId/accept')
  @HttpCode(200)
  @ApiOperation({ summary: "Accept a player's request" })
  accept(@Me() viewer: Viewer, @IdParam('userId') userId: string): Promise<Connection> {
    return this.connections.answer(viewer.id, userId, 'accepted');
  }

  @Post(':userId/decline')
  @HttpCode(200)
  @ApiOperation({ summary: "Decline a player's request; they are not told" })
  decline(@Me() viewer: Viewer, @IdParam('userId') userId: string): Promise<Connection> {
    return this.connections.answer(viewer.id, userId, 'declined');
  }

  @Delete(':userId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Withdraw my request, or end a connection' })
  remove(@Me() viewer: Viewer, @IdParam('userId') userId: string): Promise<void> {
    return this.connections.remove(viewer.id, userId);
  }
}
