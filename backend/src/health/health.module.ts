import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { MediaModule } from '../media/media.module.js';
import { HealthController } from './health.controller.js';

@Module({ imports: [MailModule, MediaModule], controllers: [HealthController] })
export class HealthModule {}
