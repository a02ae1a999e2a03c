export const tonight = {
  title: 'Tonight near you',
  playersUpForGame: 'up for a game',
  eventsToday_one: 'event',
  eventsToday_other: 'events',
  placesOpen_one: 'place open',
  placesOpen_other: 'places open',
} as const;
