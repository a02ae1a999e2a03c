import type { Media } from '@cuetown/contract';
import { Controller, Get, Param, Post, Req, Res } from '@nestjs/common';
import { ApiBody, ApiConsumes, ApiOperation, ApiTags } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { OpenTo } from '../accounts/access.guard.js';
import { Me, type Caller } from '../accounts/caller.js';
import { RateLimit } from '../accounts/rate-limit.guard.js';
import { sendMediaFile } from './send-media-file.js';
import { UploadsService } from './uploads.service.js';

@ApiTags('Media')
@Controller('media')
export class MediaController {
  constructor(private readonly uploads: UploadsService) {}

  @Post()
  @OpenTo('account')
  @RateLimit(120, 10)
  @ApiOperation({ summary: 'Upload a photo or a video; it is stored without its metadata' })
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } } })
  upload(
    @Me() caller: Caller,
    @Req() request: Request,
    @Res({ passthrough: true }) response: Response,
  ): Promise<Media> {
    return this.uploads.accept(caller.id, request, response);
  }

  @Get(':name')
  @OpenTo('anyoneOrAccount')
  @RateLimit(6000, 1)
  @ApiOperation({ summary: "Open a file; a chat photo needs a member's token" })
  async open(
    @Me() caller: Caller | undefined,
    @Param('name') name: string,
    @Res() response: Response,
  ): Promise<void> {
    await sendMediaFile(response, await this.uploads.pathFor(name, caller?.id ?? null));
  }
}
