import { EditProfileDto, SetUpProfileDto, UpForGameDto, type MyProfile } from '@cuetown/contract';
import { Body, Controller, Delete, Get, Patch, Put } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { OpenTo } from '../accounts/access.guard.js';
import { Me, type Caller, type Viewer } from '../accounts/caller.js';
import { ProfileService } from './profile.service.js';

@ApiTags('Profile')
@Controller('users/me')
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Get()
  @OpenTo('account')
  @ApiOperation({ summary: 'My profile, with my home point and e-mail address' })
  read(@Me() caller: Caller): Promise<MyProfile> {
    return this.profiles.read(caller.id);
  }

  @Put()
  @OpenTo('account')
  @ApiOperation({ summary: 'Set up my profile' })
  setUp(@Me() caller: Caller, @Body() dto: SetUpProfileDto): Promise<MyProfile> {
    return this.profiles.setUp(caller.id, dto);
  }

  @Patch()
  @ApiOperation({ summary: 'Change the fields given' })
  edit(@Me() viewer: Viewer, @Body() dto: EditProfileDto): Promise<MyProfile> {
    return this.profiles.edit(viewer.id, dto);
  }

  @Put('up-for-game')
  @ApiOperation({ summary: 'Say that I am up for a game, until a time within the next day' })
  offerGame(@Me() viewer: Viewer, @Body() dto: UpForGameDto): Promise<MyProfile> {
    return this.profiles.setUpForGame(viewer.id, dto);
  }

  @Delete('up-for-game')
  @ApiOperation({ summary: 'Stop being up for a game' })
  withdrawGame(@Me() viewer: Viewer): Promise<MyProfile> {
    return this.profiles.setUpForGame(viewer.id, null);
  }
}
