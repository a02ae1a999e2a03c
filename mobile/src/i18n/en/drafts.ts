export const drafts = {
  stored: 'You have a draft that is not posted yet.',
  resume: 'Continue draft',
  sending: 'Your draft is on its way. Keep Cuetown open until it is posted.',
  kept: 'Your draft is kept on this phone.',
  sentBefore:
    'Your earlier try did get through, without the changes that you made since. Send this one too, or discard it.',
  discard: 'Discard draft',
  discardTitle: 'Discard this draft?',
  discardMessage: 'Its text and attachments go. The originals stay in your library.',
} as const;
