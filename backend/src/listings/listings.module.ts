import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module.js';
import { UsersModule } from '../users/users.module.js';
import { ListingMapper } from './listing.mapper.js';
import { ListingsController } from './listings.controller.js';
import { ListingsData } from './listings.data.js';
import { ListingsService } from './listings.service.js';
import { ListingsSweep } from './listings.sweep.js';
import { MarketService } from './market.service.js';
import { OwnListings } from './own-listings.js';
import { ReportableListings } from './reportable-listings.js';

@Module({
  imports: [MediaModule, UsersModule],
  controllers: [ListingsController],
  providers: [
    ListingMapper,
    ListingsData,
    ListingsService,
    ListingsSweep,
    MarketService,
    OwnListings,
    ReportableListings,
  ],
  exports: [ListingMapper, MarketService],
})
export class ListingsModule {}
