import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { UsersModule } from '../users/users.module.js';
import { MembershipController } from './membership.controller.js';
import { Membership } from './membership.service.js';
import { Roster } from './roster.service.js';
import { Succession } from './succession.service.js';
import { TeamEditing } from './team-editing.service.js';
import { TeamEvents } from './team-events.service.js';
import { TeamTurns } from './team-turns.service.js';
import { TeammatesCircle } from './teams.circle.js';
import { TeamsController } from './teams.controller.js';
import { TeamsData } from './teams.data.js';
import { OwnTeams } from './teams.own-content.js';
import { ReportableTeam } from './teams.reportable.js';
import { TeamsService } from './teams.service.js';

@Module({
  imports: [EventsModule, NotificationsModule, RealtimeModule, UsersModule],
  controllers: [TeamsController, MembershipController],
  providers: [
    Membership,
    OwnTeams,
    ReportableTeam,
    Roster,
    Succession,
    TeamEditing,
    TeamEvents,
    TeammatesCircle,
    TeamsData,
    TeamsService,
    TeamTurns,
  ],
  exports: [Succession],
})
export class TeamsModule {}
