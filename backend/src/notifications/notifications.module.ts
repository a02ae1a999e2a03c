import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { NoticesController } from './notices.controller.js';
import { NoticesData } from './notices.data.js';
import { NoticesService } from './notices.service.js';

@Module({
  imports: [MailModule, RealtimeModule, UsersModule],
  controllers: [NoticesController],
  providers: [NoticesData, NoticesService],
  exports: [NoticesService],
})
export class NotificationsModule {}
