import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module.js';
import { AuthModule } from './auth/auth.module.js';
import { BusinessesModule } from './businesses/businesses.module.js';
import { ChatModule } from './chat/chat.module.js';
import { CommonModule } from './common/common.module.js';
import { ConnectionsModule } from './connections/connections.module.js';
import { DiscoveryModule } from './discovery/discovery.module.js';
import { EventsModule } from './events/events.module.js';
import { HealthModule } from './health/health.module.js';
import { LinksModule } from './links/links.module.js';
import { ListingsModule } from './listings/listings.module.js';
import { MediaModule } from './media/media.module.js';
import { ModerationModule } from './moderation/moderation.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { OwnDataModule } from './own-data/own-data.module.js';
import { PostsModule } from './posts/posts.module.js';
import { PracticeModule } from './practice/practice.module.js';
import { RealtimeModule } from './realtime/realtime.module.js';
import { TeamsModule } from './teams/teams.module.js';
import { UsersModule } from './users/users.module.js';
import { VenuesModule } from './venues/venues.module.js';
import { WebModule } from './web/web.module.js';

/** From the ground up. The order also puts `/users/me` before `/users/:id`. */
@Module({
  imports: [
    CommonModule,
    AccountsModule,
    HealthModule,
    WebModule,
    MediaModule,
    RealtimeModule,
    UsersModule,
    AuthModule,
    NotificationsModule,
    ConnectionsModule,
    VenuesModule,
    BusinessesModule,
    EventsModule,
    PostsModule,
    ListingsModule,
    PracticeModule,
    TeamsModule,
    ChatModule,
    DiscoveryModule,
    LinksModule,
    OwnDataModule,
    ModerationModule,
  ],
})
export class AppModule {}
