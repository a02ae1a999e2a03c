import { RadiusQuery, TONIGHT_COUNT_LIMIT, type Tonight } from '@cuetown/contract';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { NearbyEventsService } from '../events/nearby-events.service.js';
import { VenuesService } from '../venues/venues.service.js';
import { PlayersService } from './players.service.js';

@ApiTags('Tonight')
@Controller('tonight')
export class TonightController {
  constructor(
    private readonly players: PlayersService,
    private readonly events: NearbyEventsService,
    private readonly venues: VenuesService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'How many players are up for a game, events are on today and places are open' })
  async count(@Me() viewer: Viewer, @Query() query: RadiusQuery): Promise<Tonight> {
    const [playersUpForGame, eventsToday, placesOpen] = await Promise.all([
      this.players.countUpForGame(viewer, query, TONIGHT_COUNT_LIMIT),
      this.events.countToday(viewer, query),
      this.venues.countOpen(viewer, query, TONIGHT_COUNT_LIMIT),
    ]);
    return { playersUpForGame, eventsToday, placesOpen };
  }
}
