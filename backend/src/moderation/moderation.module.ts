import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { UsersModule } from '../users/users.module.js';
import { ModerationData } from './moderation.data.js';
import { ReportFiles } from './report-files.service.js';
import { ReportTargets } from './report-targets.service.js';
import { ReportablePlayer } from './reportable-player.js';
import { ReportsController } from './reports.controller.js';
import { ReportsService } from './reports.service.js';
import { ReportsSweep } from './reports.sweep.js';

@Module({
  imports: [MediaModule, UsersModule],
  controllers: [ReportsController],
  providers: [ModerationData, ReportablePlayer, ReportFiles, ReportsService, ReportsSweep, ReportTargets],
})
export class ModerationModule {}
