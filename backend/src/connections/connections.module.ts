import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { ConnectionsCircle } from './connections.circle.js';
import { ConnectionsController } from './connections.controller.js';
import { ConnectionsData } from './connections.data.js';
import { ConnectionsService } from './connections.service.js';

@Module({
  imports: [NotificationsModule, UsersModule],
  controllers: [ConnectionsController],
  providers: [ConnectionsCircle, ConnectionsData, ConnectionsService],
})
export class ConnectionsModule {}
