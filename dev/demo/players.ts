import { GAME_TYPES, SKILLS, WEEKDAYS, type GeoPoint, type SetUpProfileDto } from '@cuetown/contract';
import { DateTime } from 'luxon';
import { portrait } from './pictures.js';
import { chance, pick, type Town } from './town.js';

/** Who lives around each point. First names are unique, and give the logins. */
const NEIGHBOURHOODS: [lat: number, lon: number, names: string][] = [
  [
    40.722,
    -73.996,
    'Maya Reyes, Dana Okafor, Li Wen, Frank Moretti, Noor Haddad, Eli Brandt, Carmen Ortega, Jules Fontaine',
  ],
  [
    40.738,
    -73.992,
    'Tomás Silva, Priya Nair, Owen Gallagher, Yuki Tanaka, Marcus Bell, Ingrid Solberg, Rafael Duarte',
  ],
  [40.764, -73.984, 'Hana Kowalski, Desmond Clarke, Sofia Marchetti, Amir Rahimi, Greta Lindqvist'],
  [40.809, -73.948, 'Andre Whitfield, Lucía Peña, Kofi Mensah, Tess Donovan'],
  [
    40.687,
    -73.982,
    'Nadia Petrova, Caleb Stone, Mei Zhang, Victor Adeyemi, Rosa Delgado, Theo Papadakis, Imani Brooks',
  ],
  [40.712, -73.95, 'Jonah Weiss, Alina Popescu, Diego Ramos, Chloe Baptiste, Ravi Menon, Zoe Hartley'],
  [40.762, -73.92, 'Imran Sheikh, Eleni Markou, Pavel Novak, Bianca Rossi, Sean Murphy'],
  [40.748, -73.88, 'Minho Park, Valentina Cruz, Tenzin Norbu, Farah Karim, Joel Santos'],
  [40.725, -74.052, 'Walter Greene, Anika Shah, Luis Herrera, Bridget Kane'],
  [40.635, -73.97, 'Oksana Melnyk, Terrence Boyd, Leila Nasser, Hugo Bernard'],
  [51.515, -0.11, 'Oliver Hughes, Freya Campbell, Idris Bello'],
  [14.6, 121.0, 'Paolo Mendoza, Liza Aquino, Ramon Villanueva'],
];

const RESIDENTS = NEIGHBOURHOODS.flatMap(([lat, lon, names]) =>
  names.split(', ').map((name) => ({ name, around: { lat, lon } })),
);

export const PLAYER_NAMES = RESIDENTS.map(({ name }) => name);

/** The New Yorkers who fill rosters, likes and teams. Maya's own part is written out, and Hugo is suspended. */
export const LOCALS = RESIDENTS.filter(
  ({ name, around }) => around.lon < -70 && !/^(Maya|Hugo) /.test(name),
).map(({ name }) => name);

const BIOS = [
  'League on weeknights, long races at the weekend.',
  'Back at the table after ten years. Be gentle.',
  'Safety play is not a crime.',
  'Will travel for a good snooker table.',
  'Happy to show beginners a drill or two.',
  '',
];

function profileOf(displayName: string, around: GeoPoint): SetUpProfileDto {
  const roll = (trait: string) => chance(displayName + trait);
  const level = Math.floor(roll('skill') * 3.4);
  return {
    displayName,
    skill: SKILLS[level] ?? 'beginner',
    gameTypes: pick(
      displayName,
      ['eightBall', 'nineBall', 'nineBall', ...GAME_TYPES.slice(0, -1)],
      2 + Math.round(roll('games')),
    ),
    rating:
      level > 0 && roll('rated') > 0.5 ? `Fargo ${310 + level * 120 + Math.floor(roll('rating') * 90)}` : '',
    playDays: pick(displayName, WEEKDAYS, roll('days') > 0.5 ? 2 : 0),
    bio: pick(displayName, BIOS, 1).join(),
    homePoint: { lat: around.lat + (roll('lat') - 0.5) * 0.02, lon: around.lon + (roll('lon') - 0.5) * 0.02 },
    homeLabel: around.lon < -70 ? 'New York' : around.lon < 0 ? 'London' : 'Manila',
    discoverable: !/^(Tess|Farah) /.test(displayName),
  };
}

const LEADS: Record<string, Partial<SetUpProfileDto>> = {
  'Maya Reyes': {
    skill: 'advanced',
    gameTypes: ['nineBall', 'eightBall', 'league'],
    rating: 'Fargo 560',
    bio: '',
  },
  'Dana Okafor': { skill: 'advanced', gameTypes: ['nineBall', 'eightBall'], rating: 'Fargo 585' },
  'Li Wen': {
    skill: 'intermediate',
    gameTypes: ['snooker', 'eightBall'],
    rating: '',
    playDays: ['tue', 'thu'],
  },
  'Tomás Silva': { skill: 'pro', gameTypes: ['carambola', 'tournament'], rating: '' },
};

export async function seedPlayers(town: Town): Promise<void> {
  await Promise.all(
    RESIDENTS.map(async ({ name, around }) => {
      const player = town.as(name);
      const photo = chance(`${name}photo`) < 0.6 ? await player.upload(await portrait(name)) : undefined;
      await player.put('/users/me', { ...profileOf(name, around), ...LEADS[name], photoUrl: photo?.url });
    }),
  );
}

export async function seedConnections(town: Town): Promise<void> {
  const maya = town.as('Maya');
  for (const name of ['Dana', 'Li', 'Priya', 'Marcus', 'Nadia', 'Diego', 'Imran', 'Freya']) {
    await town.as(name).post('/connections', { userId: maya.id });
    await maya.post(`/connections/${town.as(name).id}/accept`);
  }
  for (const name of ['Owen', 'Zoe']) await town.as(name).post('/connections', { userId: maya.id });
}

const OFFERS = {
  Dana: 'Race to 7?',
  Tomás: '',
  Eli: 'At The Rail Bar',
  Mei: 'A few frames?',
  Diego: '',
  Kofi: 'Any level',
  Oliver: '',
  Paolo: '',
};

export async function renewOffers(town: Town): Promise<void> {
  for (const [name, note] of Object.entries(OFFERS)) {
    const until = DateTime.utc()
      .startOf('hour')
      .plus({ hours: 3 + Math.floor(chance(name) * 5) });
    await town.as(name).put('/users/me/up-for-game', { until, note });
  }
}
