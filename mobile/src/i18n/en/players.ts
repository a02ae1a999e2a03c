export const players = {
  title: 'Player',
  search: 'Search by name',
  closeSearch: 'Close search',
  skill: 'Skill',
  anySkill: 'Any skill',
  upForGame: 'Up for a game',
  offer: 'Up for a game {{until}}',
  until: 'until {{time}}',
  untilTomorrow: 'until {{time}} tomorrow',
  plays: 'Plays {{days}}',
  playsDaily: 'Plays any day',
  playsWeekends: 'Plays weekends',
  away: '{{distance}} away',
  message: 'Message',
  empty: {
    noPlayers: {
      title: 'No players here yet',
      text: 'Send your profile to the people you play with, and bring them along.',
    },
    noOffers: {
      title: 'Nobody nearby is up for a game',
      text: 'Players show here while they are looking for a game.',
    },
    noMatch: { title: 'No players match', text: 'Try fewer filters or a wider distance.' },
    invite: 'Invite a player',
  },
  asOthers: {
    title: 'As others see you',
    note: 'This is all that a stranger sees. Your e-mail address and exact home location stay private.',
    hiddenNote:
      'This is all that a stranger sees. You are not discoverable, so searches leave you out and no distance shows.',
  },
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    message:
      "You will not see each other's profile, posts, listings or events, and neither can message the other. Your connection ends, and each leaves the other's events and teams. They are not told.",
    done: '{{name}} is blocked',
  },
  blocked: {
    title: 'Blocked users',
    since: 'Blocked {{date}}',
    unblock: 'Unblock',
    confirmTitle: 'Unblock {{name}}?',
    confirmMessage:
      'They can see your profile, posts and listings again, and message you. They are not told.',
    done: '{{name}} is unblocked',
    emptyTitle: 'Nobody is blocked',
    emptyText: 'You can block anyone from their profile or your chat with them.',
  },
  connection: {
    request: 'Connect',
    accept: 'Accept',
    decline: 'Decline',
    withdraw: 'Withdraw request',
    connected: 'Connected',
    remove: 'Disconnect',
    accepted: 'You are connected with {{name}}',
    asks: '{{name}} asked to connect with you.',
    removeTitle: 'Disconnect from {{name}}?',
    removeMessage:
      "You will stop seeing each other's posts in the feed, unless they are shown to players nearby. They are not told.",
  },
  connections: {
    title: 'Connections',
    count_one: '{{count}} connection',
    count_other: '{{count}} connections',
    requests_one: '{{count}} request',
    requests_other: '{{count}} requests',
    lists: { connected: 'Connected', received: 'Requests', sent: 'Sent' },
    empty: {
      connected: {
        title: 'No connections yet',
        text: 'Connect with the people you play, and their posts reach your feed wherever you are.',
      },
      received: { title: 'No requests', text: 'When a player asks to connect, you answer them here.' },
      sent: {
        title: 'No requests waiting',
        text: 'Requests that you send stay here until they are answered.',
      },
    },
    find: 'Find players',
  },
} as const;
