export const ballColors = {
  eightBall: '#1B1B1D',
  nineBall: '#F5C321',
  snooker: '#D9302C',
  carambola: '#F3EEDF',
  league: '#2F6BE8',
  tournament: '#7A46C9',
  bar: '#EE7D22',
  other: '#1E9E6A',
  ivory: '#FBFAF5',
  ink: '#111111',
} as const;

/** Behind initials. Each is dark enough for light text. */
export const avatarGradients = [
  ['#2A7A60', '#1B5743'],
  ['#8A5632', '#5C381F'],
  ['#33608F', '#1F3F61'],
  ['#8B2F86', '#5A1F58'],
  ['#55782A', '#3A541C'],
  ['#7D6A2C', '#55471C'],
] as const;
