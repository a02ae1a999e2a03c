import {
  WEEKDAYS,
  type CreateVenueDto,
  type GameType,
  type TableCounts,
  type Venue,
  type VenueType,
} from '@cuetown/contract';
import { LOCALS } from './players.js';
import { chance, clientIdFor, pick, type Town } from './town.js';

const VENUES: [
  name: string,
  VenueType,
  lat: number,
  lon: number,
  address: string,
  TableCounts,
  rate: string,
][] = [
  [
    'Corner Pocket Hall',
    'hall',
    40.7196,
    -73.9995,
    '41 Chalk Street',
    { pool9: 12, snooker: 2 },
    '$14 an hour',
  ],
  ['The Rail Bar', 'bar', 40.7275, -73.9815, '9 Cushion Lane', { pool7: 2 }, '$2 a game'],
  [
    'Astoria Snooker Club',
    'club',
    40.7644,
    -73.9235,
    '147 Baulk Avenue',
    { snooker: 8, englishPool: 2 },
    '$20 an hour',
  ],
  ['Café Carom', 'club', 40.7484, -73.8836, '3 Diamond Road', { carom: 6 }, '$16 an hour'],
  [
    'Straight Stroke Academy',
    'training',
    40.6782,
    -73.9857,
    '60 Bridge Hand Way',
    { pool9: 4 },
    'Lessons from $45',
  ],
  [
    'Flatiron Billiards Loft',
    'hall',
    40.7411,
    -73.9897,
    '22 Slate Street',
    { pool9: 18, pool8: 4 },
    '$18 an hour',
  ],
  ['The Scratch', 'bar', 40.7336, -74.0027, '8 Kitchen Row', { pool7: 1 }, 'Free on Mondays'],
  [
    'Midnight Rack',
    'hall',
    40.7616,
    -73.9905,
    '515 Triangle Place',
    { pool9: 20, snooker: 1, carom: 2 },
    '$15 an hour',
  ],
  ['Uptown Cue Society', 'club', 40.8089, -73.9482, '12 Ferrule Boulevard', { pool9: 6 }, 'Guests $10 a day'],
  ['Bank Shot Tavern', 'bar', 40.7745, -73.9535, '77 Rebound Street', { pool7: 3 }, '$2 a game'],
  [
    'Greenpoint Green Room',
    'hall',
    40.7282,
    -73.9515,
    '130 Worsted Street',
    { pool9: 9, snooker: 1 },
    '$12 an hour',
  ],
  ['Low Left', 'bar', 40.7121, -73.9571, '5 English Alley', { pool8: 2 }, '$1.50 a game'],
  [
    'Bushwick Break House',
    'hall',
    40.6983,
    -73.9238,
    '900 Head String Road',
    { pool9: 10, pool7: 4 },
    '$11 an hour',
  ],
  ['The Hill-Hill', 'bar', 40.6895, -73.9724, '66 Decider Street', { pool7: 2 }, '$2 a game'],
  ['Sunset Snooker', 'hall', 40.6432, -74.0053, '15 Reds Avenue', { snooker: 6, pool9: 6 }, '$17 an hour'],
  ['Prospect Pool Rooms', 'hall', 40.6526, -73.9594, '31 Long Rail Road', { pool9: 8 }, '$10 an hour'],
  ['Harborside Cues', 'hall', 40.7215, -74.0466, '2 Lag Street', { pool9: 11, carom: 1 }, '$13 an hour'],
  ['The Ghost Ball', 'bar', 40.7448, -74.0324, '19 Tangent Street', { pool7: 2 }, '$2 a game'],
  [
    'Queensboro Practice Lab',
    'training',
    40.7491,
    -73.9385,
    '100 Drill Court',
    { pool9: 3, snooker: 1 },
    '$60 a month',
  ],
  ['Flushing Three Cushion', 'club', 40.7596, -73.8297, '33 Umbrella Street', { carom: 10 }, '$15 an hour'],
  ['Concourse Billiards', 'hall', 40.8318, -73.9199, '808 Stripe Avenue', { pool9: 14 }, '$9 an hour'],
  [
    'Tip and Wrap Workshop',
    'other',
    40.7093,
    -74.0072,
    '13 Lathe Lane',
    { pool9: 1 },
    'Try any cue for free',
  ],
  [
    'Clerkenwell Baize',
    'club',
    51.5237,
    -0.1052,
    '7 Maximum Mews',
    { snooker: 9, englishPool: 4 },
    '£12 an hour',
  ],
  ['The Black and Pink', 'bar', 51.5012, -0.0937, '2 Free Ball Yard', { englishPool: 2 }, '£1 a frame'],
  ['Bilyaran sa Kanto', 'hall', 14.6042, 120.9936, '9 Rotation Street', { pool9: 12 }, '₱200 an hour'],
];

const HOURS: Record<VenueType, [string, string]> = {
  hall: ['11:00', '02:00'],
  club: ['10:00', '23:00'],
  bar: ['16:00', '04:00'],
  training: ['08:00', '20:00'],
  other: ['09:00', '18:00'],
};

const BUSINESSES = [
  [
    'Frank',
    'Corner Pocket Hall',
    'hall',
    'Fourteen tables, fresh cloth every spring, and a tournament every week.',
  ],
  ['Imran', 'Astoria Snooker Club', 'club', 'Eight heated full-size tables. Guests are always welcome.'],
  [
    'Nadia',
    'Straight Stroke Academy',
    'instructor',
    'Private lessons and small clinics, with video of your stroke.',
  ],
] as const;

function gamesAt(type: VenueType, tables: TableCounts): GameType[] {
  const games: Record<string, GameType[]> = {
    snooker: ['snooker'],
    carom: ['carambola'],
    pool9: ['eightBall', 'nineBall'],
  };
  return [
    ...Object.keys(tables).flatMap<GameType>((kind) => games[kind] ?? ['eightBall']),
    ...(type === 'bar' ? (['bar'] as const) : []),
  ];
}

export async function seedVenues(town: Town): Promise<void> {
  for (const [name, type, lat, lon, address, tables, rateNote] of VENUES) {
    const [opens, closes] = name === 'Midnight Rack' ? ['00:00', '00:00'] : HOURS[type];
    const hours = Object.fromEntries(WEEKDAYS.map((day) => [day, { opens, closes }]));
    const dto: CreateVenueDto = {
      clientId: clientIdFor(name),
      name,
      type,
      point: { lat, lon },
      address,
      tables,
      rateNote,
      hours,
      gameTypes: gamesAt(type, tables),
    };
    const regulars = lon < -70 ? pick(name, LOCALS, 2 + chance(name) * 6) : [lon < 0 ? 'Oliver' : 'Paolo'];
    const [first = 'Maya'] = regulars;
    const { id } = await town.as(name === 'The Scratch' ? 'Maya' : first).post<Venue>('/venues', dto);
    await Promise.all(regulars.map((regular) => town.as(regular).put(`/venues/${id}/regulars/me`)));
    await town.as(first).post(`/venues/${id}/confirm`);
  }
}

export async function seedBusinesses(town: Town): Promise<void> {
  for (const [owner, name, category, description] of BUSINESSES) {
    const venueId = await town.idOf('venues', name);
    await town.as(owner).post('/businesses', {
      clientId: clientIdFor(name),
      name,
      category,
      description,
      venueId,
      contactNote: `Ask for ${owner} at the desk, or call 555-0100.`,
    });
  }
}
