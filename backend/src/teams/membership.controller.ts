import { OtherPlayerDto, type TeamMember } from '@cuetown/contract';
import { Body, Controller, Delete, HttpCode, Post, Put } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Me, type Viewer } from '../accounts/caller.js';
import { IdParam } from '../common/http/validation.js';
import { Membership } from './membership.service.js';

@ApiTags('Teams')
@Controller('teams/:id')
export class MembershipController {
  constructor(private readonly membership: Membership) {}

  @Post('requests')
  @ApiOperation({ summary: 'Ask to join a team' })
  request(@Me() viewer: Viewer, @IdParam() id: string): Promise<TeamMember> {
    return this.membership.request(viewer.id, id);
  }

  @Post('requests/:userId/approve')
  @HttpCode(200)
  @ApiOperation({ summary: 'Approve a request to join' })
  approve(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @IdParam('userId') userId: string,
  ): Promise<TeamMember> {
    return this.membership.approve(viewer.id, id, userId);
  }

  @Post('requests/:userId/decline')
  @HttpCode(204)
  @ApiOperation({ summary: 'Decline a request to join; they are not told' })
  decline(@Me() viewer: Viewer, @IdParam() id: string, @IdParam('userId') userId: string): Promise<void> {
    return this.membership.dismiss(viewer.id, id, userId, 'requested');
  }

  @Post('invitations')
  @ApiOperation({ summary: 'Invite a player' })
  invite(
    @Me() viewer: Viewer,
    @IdParam() id: string,
    @Body() { userId }: OtherPlayerDto,
  ): Promise<TeamMember> {
    return this.membership.invite(viewer.id, id, userId);
  }

  @Post('invitations/accept')
  @HttpCode(200)
  @ApiOperation({ summary: 'Accept my invitation' })
  accept(@Me() viewer: Viewer, @IdParam() id: string): Promise<TeamMember> {
    return this.membership.accept(viewer.id, id);
  }

  @Delete('invitations/:userId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Withdraw an invitation' })
  uninvite(@Me() viewer: Viewer, @IdParam() id: string, @IdParam('userId') userId: string): Promise<void> {
    return this.membership.dismiss(viewer.id, id, userId, 'invited');
  }

  @Post('leave')
  @HttpCode(204)
  @ApiOperation({ summary: 'Leave a team, withdraw my request, or refuse my invitation' })
  leave(@Me() viewer: Viewer, @IdParam() id: string): Promise<void> {
    return this.membership.leave(viewer.id, id);
  }

  @Delete('members/:userId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Remove a member, who can then come back only by invitation' })
  remove(@Me() viewer: Viewer, @IdParam() id: string, @IdParam('userId') userId: string): Promise<void> {
    return this.membership.remove(viewer.id, id, userId);
  }

  @Put('captain')
  @HttpCode(204)
  @ApiOperation({ summary: 'Transfer captaincy to a member' })
  transfer(@Me() viewer: Viewer, @IdParam() id: string, @Body() { userId }: OtherPlayerDto): Promise<void> {
    return this.membership.transfer(viewer.id, id, userId);
  }
}
