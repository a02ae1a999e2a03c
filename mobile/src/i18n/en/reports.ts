export const reports = {
  titles: {
    user: 'Report player',
    post: 'Report post',
    comment: 'Report comment',
    listing: 'Report listing',
    event: 'Report event',
    message: 'Report message',
    venue: 'Report venue',
    team: 'Report team',
    business: 'Report business',
  },
  reason: 'What is wrong?',
  reasons: {
    wrongDetails: { label: 'Wrong details', note: 'The name, pin, tables or hours' },
    closedDown: { label: 'Closed down', note: 'Shut for good, or has no tables' },
    spam: { label: 'Spam', note: 'Adverts or repeated content' },
    abuse: { label: 'Abuse', note: 'Harassment, hate or sexual content' },
    scam: { label: 'Scam', note: 'Fraud, or posing as someone else' },
    other: { label: 'Something else', note: 'Tell us in the note' },
  },
  note: 'Note',
  noteHint: 'Optional. Only moderators read this.',
  messageContext: 'Moderators will see this message and the few before it.',
  reportAuthor: 'You can still report its author from their profile.',
  send: 'Send report',
  sent: {
    title: 'Report sent',
    text: 'A moderator will review it, and can remove content or suspend the account. Nobody is told that you reported them.',
    venueText:
      'A moderator will review it, and can correct or remove the venue. Thank you for keeping the map right.',
    danger:
      'To stop someone from contacting you, block them from their profile or your chat. If anyone is in danger, call your local emergency number.',
  },
} as const;
