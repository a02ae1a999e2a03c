import { Module } from '@nestjs/common';
import { Attachments } from './attachments.service.js';
import { MediaFiles } from './media-files.service.js';
import { MediaLinks } from './media-links.service.js';
import { MediaController } from './media.controller.js';
import { MediaData } from './media.data.js';
import { MediaSweep } from './media.sweep.js';
import { UploadsService } from './uploads.service.js';

@Module({
  controllers: [MediaController],
  providers: [Attachments, MediaData, MediaFiles, MediaLinks, MediaSweep, UploadsService],
  exports: [Attachments, MediaData, MediaFiles, MediaLinks],
})
export class MediaModule {}
