import {
  archiveName,
  DeleteAccountDto,
  type AccountDeletionReply,
  type DeletionPreview,
} from '@cuetown/contract';
import { Body, Controller, Delete, Get, Res } from '@nestjs/common';
import { ApiOperation, ApiProduces, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { DateTime } from 'luxon';
import { EvenIfSuspended, OpenTo } from '../accounts/access.guard.js';
import { Me, type Caller } from '../accounts/caller.js';
import { RateLimit } from '../accounts/rate-limit.guard.js';
import { AccountDeletion } from './account-deletion.service.js';
import { Archives } from './archive.service.js';
import { DeletionPreviewService } from './deletion-preview.service.js';

@ApiTags('Account')
@Controller('users/me')
@OpenTo('account')
export class OwnAccountController {
  constructor(
    private readonly archives: Archives,
    private readonly deletion: AccountDeletion,
    private readonly previews: DeletionPreviewService,
  ) {}

  @Get('archive')
  @RateLimit(30, 10)
  @ApiOperation({ summary: 'Download my data: a zip of JSON files with my photos and videos' })
  @ApiProduces('application/zip')
  async download(@Me() caller: Caller, @Res() response: Response): Promise<void> {
    const contents = await this.archives.gather(caller.id);
    await this.archives.write(contents, response.attachment(archiveName(DateTime.utc().toISODate())));
  }

  @Get('deletion-preview')
  @ApiOperation({ summary: 'What deleting my account would do to my events and teams' })
  getDeletionPreview(@Me() caller: Caller): Promise<DeletionPreview> {
    return this.previews.getPreview(caller.id);
  }

  @Delete()
  @EvenIfSuspended()
  @ApiOperation({ summary: 'Delete my account: it is hidden and signed out now, and erased at purgeAt' })
  remove(@Me() caller: Caller, @Body() { eraseMessages }: DeleteAccountDto): Promise<AccountDeletionReply> {
    return this.deletion.request(caller.id, { eraseMessages });
  }
}
