import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { PlayersController } from './players.controller.js';
import { PlayersService } from './players.service.js';

@Module({ imports: [UsersModule], controllers: [PlayersController], providers: [PlayersService] })
export class DiscoveryModule {}
