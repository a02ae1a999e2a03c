import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { UsersModule } from '../users/users.module.js';
import { VenuesModule } from '../venues/venues.module.js';
import { PlayersController } from './players.controller.js';
import { PlayersService } from './players.service.js';
import { TonightController } from './tonight.controller.js';

@Module({
  imports: [EventsModule, UsersModule, VenuesModule],
  controllers: [PlayersController, TonightController],
  providers: [PlayersService],
})
export class DiscoveryModule {}
