import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { MediaModule } from '../media/media.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { UsersModule } from '../users/users.module.js';
import { Bin } from './bin.service.js';
import { CommentsController } from './comments.controller.js';
import { CommentsService } from './comments.service.js';
import { FeedService } from './feed.service.js';
import { LikesService } from './likes.service.js';
import { BusinessUpdates, OwnPosts } from './own-posts.service.js';
import { PostsAtHome, PostsAtVenues } from './post-places.js';
import { PostMapper } from './post.mapper.js';
import { PostsController } from './posts.controller.js';
import { PostsData } from './posts.data.js';
import { ReportedComments, ReportedPosts } from './posts.reportable.js';
import { PostsService } from './posts.service.js';

@Module({
  imports: [BusinessesModule, MediaModule, NotificationsModule, UsersModule],
  controllers: [PostsController, CommentsController],
  providers: [
    Bin,
    BusinessUpdates,
    CommentsService,
    FeedService,
    LikesService,
    OwnPosts,
    PostMapper,
    PostsAtHome,
    PostsAtVenues,
    PostsData,
    PostsService,
    ReportedComments,
    ReportedPosts,
  ],
})
export class PostsModule {}
