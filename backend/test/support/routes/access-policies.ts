/*
 * A policy maps each role to its expected `RouteReply.outcome`.
 * `blocked` is blocked by the owner; `deleting` sends the token that it had before its deletion request.
 */

export const ANYONE = {
  anonymous: 'ok',
  deleting: 'ok',
  noProfile: 'ok',
  suspended: 'ok',
  blocked: 'ok',
  stranger: 'ok',
  moderator: 'ok',
  owner: 'ok',
};
export type AccessPolicy = typeof ANYONE;

export const ROLES = Object.keys(ANYONE);

export const ANY_ACCOUNT = { ...ANYONE, anonymous: 'unauthorized', deleting: 'unauthorized' };
export const ACCOUNT_WRITE = { ...ANY_ACCOUNT, suspended: 'account_suspended' };

export const ANY_PLAYER = { ...ANY_ACCOUNT, noProfile: 'profile_needed' };
export const PLAYER_WRITE = { ...ANY_PLAYER, suspended: 'account_suspended' };

/** The owner's published content, which a block hides. */
export const CONTENT_READ = { ...ANY_PLAYER, blocked: 'not_found' };
export const CONTENT_INTERACTION = { ...PLAYER_WRITE, blocked: 'not_found' };
export const CONTENT_EDIT = { ...CONTENT_INTERACTION, stranger: 'forbidden', moderator: 'forbidden' };

/** A resource that stays visible across a block, and that only the owner may change. */
export const PUBLIC_RESOURCE_EDIT = { ...CONTENT_EDIT, blocked: 'forbidden' };

/** A resource whose existence no other role may learn. */
export const PRIVATE_READ = {
  ...CONTENT_READ,
  suspended: 'not_found',
  stranger: 'not_found',
  moderator: 'not_found',
};
export const PRIVATE_WRITE = { ...PRIVATE_READ, suspended: 'account_suspended' };

export const allowOnlyModerator = (refusal: string) =>
  Object.fromEntries(ROLES.map((role) => [role, role === 'moderator' ? 'ok' : refusal])) as AccessPolicy;
export const MODERATOR_ONLY = allowOnlyModerator('unauthorized');

/** Restoring deleted content, which only its author may do. */
export const UNDO = {
  ...PLAYER_WRITE,
  blocked: 'undo_expired',
  stranger: 'undo_expired',
  moderator: 'undo_expired',
};
