export type TeamRole = 'captain' | 'member';
export type TeamMemberStatus = 'requested' | 'invited' | 'active' | 'removed';
