import {
  ChangeEmailDto,
  ChangePasswordDto,
  ConfirmEmailDto,
  PageQuery,
  type Device,
  type Page,
} from '@cuetown/contract';
import { applyDecorators, Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { OpenTo } from '../accounts/access.guard.js';
import { Me, type Caller } from '../accounts/caller.js';
import { RateLimit } from '../accounts/rate-limit.guard.js';
import { IdParam } from '../common/http/validation.js';
import { CredentialsService } from './credentials.service.js';
import { DevicesService } from './devices.service.js';

const CredentialRoute = (path: string, summary: string) =>
  applyDecorators(Post(path), HttpCode(204), RateLimit(10, 10), ApiOperation({ summary }));

@ApiTags('Account')
@Controller('account')
@OpenTo('account')
export class AccountController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly devices: DevicesService,
  ) {}

  @CredentialRoute('identity-code', 'Mail me a code that stands in for my current password')
  sendIdentityCode(@Me() caller: Caller): Promise<void> {
    return this.credentials.sendIdentityCode(caller.id);
  }

  @CredentialRoute('password', 'Set or change my password, and sign out my other devices')
  changePassword(@Me() caller: Caller, @Body() dto: ChangePasswordDto): Promise<void> {
    return this.credentials.changePassword(caller, dto);
  }

  @CredentialRoute('email', 'Ask to change my e-mail address; a code goes to the new one')
  requestEmailChange(@Me() caller: Caller, @Body() dto: ChangeEmailDto): Promise<void> {
    return this.credentials.requestEmailChange(caller, dto);
  }

  @CredentialRoute('email/confirm', 'Confirm the new address with its code; the old one is told')
  confirmEmailChange(@Me() caller: Caller, @Body() dto: ConfirmEmailDto): Promise<void> {
    return this.credentials.confirmEmailChange(caller, dto);
  }

  @Get('devices')
  @ApiOperation({ summary: 'My signed-in devices' })
  listDevices(@Me() caller: Caller, @Query() query: PageQuery): Promise<Page<Device>> {
    return this.devices.list(caller, query);
  }

  @Delete('devices/:id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Sign one of my devices out' })
  signOutDevice(@Me() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.devices.signOut(caller, id);
  }
}
