import { randomUUID } from 'node:crypto';

/** Creates a uniquely named team. `members` join it in array order. */
export async function addTeam(captain, members = [], details = {}) {
  const team = await captain.post('/teams', { name: `Team ${randomUUID().slice(0, 8)}`, ...details });
  const path = `/teams/${team.id}`;
  for (const member of members) {
    await member.post(`${path}/requests`);
    await captain.post(`${path}/requests/${member.id}/approve`);
  }
  return { ...team, path };
}

/** Returns the user ids of the members that are named to `viewer`, in roster order. */
export async function getMemberIds(viewer, team): Promise<string[]> {
  const { members } = await viewer.get(team.path);
  return members.map(({ userId }) => userId);
}
