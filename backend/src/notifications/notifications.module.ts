import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { NoticesController } from './notices.controller.js';
import { NoticesData } from './notices.data.js';
import { NoticesService } from './notices.service.js';
import { NoticesSweep } from './notices.sweep.js';

@Module({
  imports: [MailModule, RealtimeModule, UsersModule],
  controllers: [NoticesController],
  providers: [NoticesData, NoticesService, NoticesSweep],
  exports: [NoticesService],
})
export class NotificationsModule {}
