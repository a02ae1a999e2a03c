import type { EventSummary, Team } from '@cuetown/contract';
import { clientIdFor, type Town } from './town.js';

const TEAMS = [
  {
    name: 'Chalk It Up',
    captain: 'Maya',
    venue: 'Corner Pocket Hall',
    members: ['Dana', 'Priya', 'Diego', 'Noor'],
    asking: ['Jules'],
  },
  {
    name: 'Rail Riders',
    captain: 'Marcus',
    venue: 'Flatiron Billiards Loft',
    members: ['Maya', 'Owen', 'Yuki', 'Rafael'],
    asking: [],
  },
  {
    name: 'Baulk Liners',
    captain: 'Imran',
    venue: 'Astoria Snooker Club',
    members: ['Li', 'Eleni', 'Sean'],
    asking: [],
  },
  {
    name: 'Brooklyn Kiss Shots',
    captain: 'Chloe',
    venue: 'Greenpoint Green Room',
    members: ['Jonah', 'Alina', 'Ravi', 'Zoe', 'Caleb'],
    asking: [],
  },
];

export async function seedTeams(town: Town): Promise<void> {
  for (const { name, venue, members, asking, ...team } of TEAMS) {
    const captain = town.as(team.captain);
    const homeVenueId = await town.idOf('venues', venue);
    const gameTypes = venue.includes('Snooker') ? ['snooker'] : ['eightBall', 'league'];
    const description = `We practise at ${venue} once a week. New faces are welcome.`;
    const { id } = await captain.post<Team>('/teams', {
      clientId: clientIdFor(name),
      name,
      gameTypes,
      homeVenueId,
      description,
    });
    for (const player of [...members, ...asking]) await town.as(player).post(`/teams/${id}/requests`);
    for (const player of members) await captain.post(`/teams/${id}/requests/${town.as(player).id}/approve`);
  }
}

export async function renewTeamEvents(town: Town): Promise<void> {
  for (const { name, captain, venue } of TEAMS) {
    const [next] = await town
      .as(captain)
      .all<EventSummary>(`/venues/${await town.idOf('venues', venue)}/events`);
    if (next) await town.as(captain).put(`/teams/${await town.idOf('teams', name)}/events/${next.id}`);
  }
}
