const homePrivacy =
  'Others never see this pin, only distances in whole kilometres, which at best lead to a 200 m square around it.';

export const location = {
  browsing: 'Browsing {{place}}. Change place',
  position: 'My position',
  home: 'Home area',
  noPosition: 'Home area · no position',
  locating: 'Finding your position…',
  denied: 'Location is off for Cuetown. Pick a city, or allow it in your phone’s settings.',
  noFix: 'Your position could not be found. Pick a city, or try again.',
  pin: { label: 'Your pin', place: 'Tap the map to place the pin', move: 'Tap the map to move the pin' },
  cities: {
    search: 'Search for a city',
    none: 'No city by that name',
    noneText: 'The list has towns of 15,000 people and more. Try the nearest larger one.',
    credit: 'Cities from GeoNames.org, CC BY 4.0',
  },
  choose: {
    title: 'Choose a place',
    positionNote: 'Wherever you are now',
    home: 'My home area',
    recent: 'Recent cities',
    effect: 'Players, places, events, posts and listings are all shown around the place you choose.',
  },
  homeArea: {
    map: 'Map of your home area',
    privacy: homePrivacy,
    unset: 'No place yet',
    unnamed: 'Pinned spot',
    saved: 'Home area saved',
  },
  setUp: {
    title: 'Profile set-up',
    step: 'Step {{step}} of {{steps}}',
    finish: 'Finish',
    displayName: {
      title: 'What should we call you?',
      lead: 'Other players see this name. A nickname is fine.',
      label: 'Display name',
      hint: '{{min}} to {{max}} characters',
    },
    photo: {
      title: 'Put a face to the name',
      lead: 'A photo helps people spot you at the table. You can also add one later.',
    },
    gameTypes: { title: 'What do you play?', lead: 'Choose every game that you play or follow.' },
    skill: {
      title: 'How well do you play?',
      lead: 'It helps others find a fair match.',
      beginner: 'Learning the basics',
      intermediate: 'A few balls in a row, most visits',
      advanced: 'Runs racks and builds breaks',
      pro: 'Competes or coaches for a living',
    },
    home: { title: 'Where is your home area?', lead: homePrivacy },
    discoverable: {
      title: 'Can players find you?',
      lead: 'You can change this at any time in your profile.',
      label: 'Discoverable',
      hint: 'Show me to players nearby',
      on: 'Players nearby see your name, photo, games, skill and how many kilometres away your home area is. They never see where you are now.',
      off: 'You stay out of nearby players and name search. You can still find others, write to them and join events.',
    },
  },
} as const;
