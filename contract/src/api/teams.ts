import { choiceRule, Id, Line, ListOf, Prose } from '../rules/fields.js';
import { GAME_TYPES, PageQuery, SEARCH_TEXT, type CreationDto, type GameType } from './common.js';
import type { PlayerSummary } from './users.js';
import type { VenueSummary } from './venues.js';

type TeamRole = 'captain' | 'member';

/** A player whom the captain has `removed` comes back only by invitation. */
export type TeamMemberStatus = 'requested' | 'invited' | 'active' | 'removed';

export const TEAM_LIMITS = {
  name: { min: 2, max: 60 },
  description: { max: 2000 },
  members: 30,
  /** Of requests, and of invitations, that one team can have open. */
  unanswered: 100,
} as const;

const Name = (optional: boolean) => Line(TEAM_LIMITS.name, { optional, missing: 'Enter a name' });

class OptionalTeamDto {
  @ListOf(choiceRule(GAME_TYPES), { max: GAME_TYPES.length }, { optional: true }) gameTypes?: GameType[];
  @Id({ nullable: true }) homeVenueId?: string | null;
  @Prose(TEAM_LIMITS.description, { optional: true }) description?: string;
}

export class CreateTeamDto extends OptionalTeamDto implements CreationDto {
  @Id({ optional: true }) clientId?: string;
  @Name(false) name!: string;
}

export class EditTeamDto extends OptionalTeamDto {
  @Name(true) name?: string;
}

export class TeamsQuery extends PageQuery {
  /** Part of a name. */
  @Line(SEARCH_TEXT, { optional: true }) q?: string;
}

export interface TeamSummary {
  id: string;
  name: string;
  gameTypes: GameType[];
  homeVenueId: string | null;
  homeVenue: VenueSummary | null;
  memberCount: number;
  myStatus: TeamMemberStatus | null;
  isCaptain: boolean;
  /** Requests that wait for the viewer's answer. */
  requestCount: number;
}

export interface TeamMember {
  teamId: string;
  userId: string;
  role: TeamRole;
  status: TeamMemberStatus;
  player: PlayerSummary;
}

export interface Team extends TeamSummary {
  /** `null` when the roster does not name the captain to the viewer. */
  captainId: string | null;
  description: string;
  createdAt: string;
  /** Those of the `memberCount` who are named to the viewer: the captain, then the longest-standing first. */
  members: TeamMember[];
  /** Open requests and invitations, which only the captain gets. */
  requests: TeamMember[];
  invitations: TeamMember[];
}

/** What deleting its captain's account will do to a team. Without a successor, it goes. */
export interface TeamHandover {
  id: string;
  name: string;
  successor: PlayerSummary | null;
}

export interface TeamServerEvents {
  /** Sent to the captain, and to the player whose request, invitation, membership or role changed. */
  'team:roster': { teamId: string };
}
