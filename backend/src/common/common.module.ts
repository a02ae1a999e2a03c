import { Global, Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Settings } from '../config/settings.js';
import { BackgroundPool } from './background-pool.service.js';
import { Contributions } from './contributions/contributions.service.js';
import { Db } from './db.service.js';
import { Nearest } from './nearest.service.js';
import { databaseOptions } from '../config/database.js';
import { openDatabase } from './open-database.js';
import { Paging } from './paging.service.js';
import { Secrets } from './secrets.service.js';
import { Sweeps } from './sweeps.service.js';

const services = [BackgroundPool, Contributions, Db, Nearest, Paging, Secrets, Sweeps];

@Global()
@Module({
  imports: [
    DiscoveryModule,
    ScheduleModule.forRoot(),
    TypeOrmModule.forRootAsync({
      inject: [Settings],
      useFactory: (settings: Settings) => ({
        ...databaseOptions(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
        toRetry: () => false,
      }),
      dataSourceFactory: (options) => openDatabase(options as ReturnType<typeof databaseOptions>),
    }),
  ],
  providers: services,
  exports: services,
})
export class CommonModule {}
