import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import cookieParser from 'cookie-parser';
import { AccountsModule } from '../accounts/accounts.module.js';
import { Secrets } from '../common/secrets.service.js';
import { Settings } from '../config/settings.js';
import { MediaModule } from '../media/media.module.js';
import { OwnDataModule } from '../own-data/own-data.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { VenuesModule } from '../venues/venues.module.js';
import { AccountPages } from './console/account-pages.controller.js';
import { ConsoleRecords } from './console/console-records.service.js';
import { ConsoleSignIn } from './console/console-sign-in.service.js';
import { csrfProtection } from './console/cookies.js';
import { ReportPages } from './console/report-pages.controller.js';
import { SignInPages } from './console/sign-in-pages.controller.js';
import { VenuePages } from './console/venue-pages.controller.js';
import { ModerationData } from './moderation.data.js';
import { ModeratorActions } from './moderator-actions.service.js';
import { ReportFiles } from './report-files.service.js';
import { ReportTargets } from './report-targets.service.js';
import { ReportsController } from './reports.controller.js';
import { ReportsService } from './reports.service.js';
import { ReportsSweep } from './reports.sweep.js';
import { UsersReportable } from './users.reportable.js';

@Module({
  imports: [AccountsModule, MediaModule, OwnDataModule, RealtimeModule, UsersModule, VenuesModule],
  controllers: [ReportsController, SignInPages, ReportPages, AccountPages, VenuePages],
  providers: [
    ConsoleRecords,
    ConsoleSignIn,
    ModerationData,
    ModeratorActions,
    ReportFiles,
    ReportsService,
    ReportsSweep,
    ReportTargets,
    UsersReportable,
  ],
})
export class ModerationModule implements NestModule {
  constructor(
    private readonly settings: Settings,
    private readonly secrets: Secrets,
  ) {}

  configure(consumer: MiddlewareConsumer): void {
    consumer.apply(cookieParser(), csrfProtection(this.settings, this.secrets)).forRoutes('moderation');
  }
}
