import { Module } from '@nestjs/common';
import { AppAssociationsController } from './app-associations.controller.js';
import { LinkPagesController } from './link-pages.controller.js';
import { LinkPreviewsService } from './link-previews.service.js';

@Module({ controllers: [AppAssociationsController, LinkPagesController], providers: [LinkPreviewsService] })
export class LinksModule {}
