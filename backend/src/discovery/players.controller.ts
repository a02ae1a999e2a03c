import {
  NearbyPlayersQuery,
  OriginQuery,
  type NearbyPage,
  type PlayerCard,
  type PlayerProfile,
} from '@cuetown/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, originOf, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { PlayersService } from './players.service.js';

@ApiTags('Players')
@Controller('users')
export class PlayersController {
  constructor(private readonly players: PlayersService) {}

  @Get('nearby')
  @ApiOperation({ summary: 'Discoverable players within a radius, nearest first' })
  nearby(@Me() viewer: Viewer, @Query() query: NearbyPlayersQuery): Promise<NearbyPage<PlayerCard>> {
    return this.players.nearby(viewer, query);
  }

  @Get(':id')
  @ApiOperation({ summary: "A player's profile; with my own id, mine as a stranger gets it" })
  profile(@Me() viewer: Viewer, @IdParam() id: string, @Query() query: OriginQuery): Promise<PlayerProfile> {
    return this.players.profile(viewer.id, id, originOf(viewer, query));
  }
}
