export const location = {
  browsing: 'Browsing {{place}}. Change place',
  position: 'My position',
  home: 'Home area',
  noPosition: 'Home area · no position',
  pin: { label: 'Your pin', place: 'Tap the map to place the pin', move: 'Tap the map to move the pin' },
} as const;
