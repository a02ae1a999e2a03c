import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { BlocksController } from './blocks.controller.js';
import { BlocksService } from './blocks.service.js';
import { PlayerMapper } from './player.mapper.js';
import { ProfileController } from './profile.controller.js';
import { ProfileService } from './profile.service.js';
import { UpForGameSweep } from './up-for-game.sweep.js';
import { UsersData } from './users.data.js';
import { Visibility } from './visibility.service.js';

@Module({
  imports: [MediaModule],
  controllers: [ProfileController, BlocksController],
  providers: [BlocksService, PlayerMapper, ProfileService, UpForGameSweep, UsersData, Visibility],
  exports: [PlayerMapper, ProfileService, Visibility],
})
export class UsersModule {}
