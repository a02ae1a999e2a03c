import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { RegularsContent } from './regulars.content.js';
import { RegularsService } from './regulars.service.js';
import { SuggestionsService } from './suggestions.service.js';
import { VenueEditing } from './venue-editing.service.js';
import { VenueMapService } from './venue-map.service.js';
import { VenuesContent } from './venues.content.js';
import { VenuesController } from './venues.controller.js';
import { VenuesData } from './venues.data.js';
import { VenuesReportable } from './venues.reportable.js';
import { VenuesService } from './venues.service.js';

@Module({
  imports: [UsersModule],
  controllers: [VenuesController],
  providers: [
    RegularsContent,
    RegularsService,
    SuggestionsService,
    VenueEditing,
    VenueMapService,
    VenuesContent,
    VenuesData,
    VenuesReportable,
    VenuesService,
  ],
  exports: [VenueEditing, VenuesService],
})
export class VenuesModule {}
