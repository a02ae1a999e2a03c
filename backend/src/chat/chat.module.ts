import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { MediaModule } from '../media/media.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { ChatListingListener } from './chat-listing-listener.js';
import { ChatController } from './chat.controller.js';
import { ChatData } from './chat.data.js';
import { ChatGateway } from './chat.gateway.js';
import { ChatMapper } from './chat.mapper.js';
import { ConversationsService } from './conversations.service.js';
import { MessagesService } from './messages.service.js';
import { OwnMessages } from './own-messages.js';
import { ReportableMessages } from './reportable-messages.js';

@Module({
  imports: [ListingsModule, MediaModule, RealtimeModule, UsersModule],
  controllers: [ChatController],
  providers: [
    ChatData,
    ChatGateway,
    ChatListingListener,
    ChatMapper,
    ConversationsService,
    MessagesService,
    OwnMessages,
    ReportableMessages,
  ],
})
export class ChatModule {}
