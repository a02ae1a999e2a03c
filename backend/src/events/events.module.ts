import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { EventEnding } from './event-ending.service.js';
import { EventListsController } from './event-lists.controller.js';
import { EventNews } from './event-news.service.js';
import { EventPlanning } from './event-planning.service.js';
import { EventsAtVenues } from './events-at-venues.js';
import { EventsContent } from './events.content.js';
import { EventsController } from './events.controller.js';
import { EventsData } from './events.data.js';
import { EventsReportable } from './events.reportable.js';
import { EventsService } from './events.service.js';
import { EventsSweep } from './events.sweep.js';
import { NearbyEventsService } from './nearby-events.service.js';
import { SeatsService } from './seats.service.js';

@Module({
  imports: [BusinessesModule, NotificationsModule, RealtimeModule, UsersModule],
  // The order puts `/events/going` before `/events/:id`.
  controllers: [EventListsController, EventsController],
  providers: [
    EventEnding,
    EventNews,
    EventPlanning,
    EventsAtVenues,
    EventsContent,
    EventsData,
    EventsReportable,
    EventsService,
    EventsSweep,
    NearbyEventsService,
    SeatsService,
  ],
  exports: [EventsService, NearbyEventsService],
})
export class EventsModule {}
