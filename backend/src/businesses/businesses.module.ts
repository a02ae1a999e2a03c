import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { BusinessesController } from './businesses.controller.js';
import { BusinessesData } from './businesses.data.js';
import { OwnBusinesses } from './businesses.own-content.js';
import { ReportableBusiness } from './businesses.reportable.js';
import { BusinessesService } from './businesses.service.js';

@Module({
  imports: [UsersModule],
  controllers: [BusinessesController],
  providers: [BusinessesData, BusinessesService, OwnBusinesses, ReportableBusiness],
  exports: [BusinessesService],
})
export class BusinessesModule {}
