export const location = {
  browsing: 'Browsing {{place}}. Change place',
  position: 'My position',
  home: 'Home area',
  noPosition: 'Home area · no position',
} as const;
