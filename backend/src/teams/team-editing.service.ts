import { foldText, type CreateTeamDto, type EditTeamDto, type Team } from '@cuetown/contract';
import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { Db } from '../common/db.service.js';
import { ifTaken, notFound, refuseField } from '../common/refusal.js';
import { Secrets } from '../common/secrets.service.js';
import { NoticesService } from '../notifications/notices.service.js';
import { Visibility } from '../users/visibility.service.js';
import { holdLinkedVenue } from '../venues/linked-venue.js';
import { VenueUser } from '../venues/venue-user.js';
import { TeamEntity } from './entities/team.entity.js';
import { Roster } from './roster.service.js';
import { TeamTurns } from './team-turns.service.js';
import { TeamsService } from './teams.service.js';

const nameTaken = () => refuseField(409, 'team_name_taken', 'name', 'Another team already has this name');

@Injectable()
export class TeamEditing extends VenueUser {
  constructor(
    private readonly db: Db,
    private readonly secrets: Secrets,
    private readonly visibility: Visibility,
    private readonly notices: NoticesService,
    private readonly teams: TeamsService,
    private readonly turns: TeamTurns,
    private readonly roster: Roster,
  ) {
    super();
  }

  create(captainId: string, { clientId, ...details }: CreateTeamDto): Promise<Team> {
    const id = this.secrets.creationId(captainId, clientId);
    const team = { ...details, id, captainId, nameKey: foldText(details.name) };
    return this.db.transaction(async () => {
      if (!(await this.visibility.hold(captainId))) throw notFound('player');
      await holdLinkedVenue(this.db, 'homeVenueId', details.homeVenueId);
      if (await this.db.insertOnce(TeamEntity, team)) await this.roster.enter(team, captainId, 'active');
      else if (!(await this.db.orm.existsBy(TeamEntity, { id }))) throw nameTaken();
      return this.teams.read(captainId, id);
    });
  }

  edit(captainId: string, id: string, changes: EditTeamDto): Promise<Team> {
    return this.db.transaction(async () => {
      // The venue is locked before the team, in the same order as in a venue's removal.
      await holdLinkedVenue(this.db, 'homeVenueId', changes.homeVenueId);
      return this.turns.asCaptain(captainId, id, async (team) => {
        const nameKey = foldText(changes.name ?? team.name);
        await this.db.orm.update(TeamEntity, id, { ...changes, nameKey }).catch(ifTaken(nameTaken));
        if (changes.name) await this.notices.renameSubject(id, changes.name);
        return this.teams.read(captainId, id);
      });
    });
  }

  delete(captainId: string, id: string): Promise<void> {
    return this.turns.asCaptain(captainId, id, () => this.discard(sql`id = ${id}`));
  }

  /** Deletes the matching teams, with the notices that name them. Runs in a transaction. */
  async discard(which: Sql): Promise<void> {
    const gone = await this.db.rows<{ id: string }>(sql`DELETE FROM teams WHERE ${which} RETURNING id`);
    await this.notices.withdraw(gone.map(({ id }) => id));
  }

  usesOf(venueId: string): Sql {
    return sql`SELECT captain_id AS user_id FROM teams WHERE home_venue_id = ${venueId}`;
  }
}
