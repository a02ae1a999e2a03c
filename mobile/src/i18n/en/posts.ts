export const posts = {
  title: 'Post',
  latest: 'Latest',
  write: 'Write a post',
  options: 'Post options',
  like: 'Like',
  unlike: 'Unlike',
  likes_one: '{{count}} like',
  likes_other: '{{count}} likes',
  empty: {
    title: 'No posts here yet',
    text: 'Posts from your connections and from players nearby show up here.',
    action: 'Write the first post',
  },
  delete: {
    action: 'Delete post',
    title: 'Delete this post?',
    message:
      'It disappears for everyone at once, with any photos, video, comments and likes. Nobody is told, and you can undo it straight afterwards.',
    done: 'Post deleted',
  },
  video: {
    play: 'Play video, {{length}}',
    failedTitle: 'This video cannot be played',
    failedText:
      'It may have been deleted, or be in a format that this phone lacks. Check your connection too.',
  },
  composer: {
    title: 'New post',
    businessTitle: 'New update',
    asBusiness: 'This goes to local players as {{name}}.',
    text: 'Your post',
    placeholder: 'A great run, a question, a game you are looking for…',
    media: 'Photos or video',
    mediaHint:
      'Up to {{photos}} photos, or one video of up to {{maxSeconds}} seconds and {{maxMegabytes}} MB. Their location data is removed.',
    showNearby: 'Show to players nearby',
    showNearbyHint: 'Your profile and your connections show it either way.',
    submit: 'Post',
    done: 'Posted',
    postedBefore:
      'Your earlier try did get through, without the changes that you made since. Post this one too, or discard it.',
  },
  draft: {
    waiting: 'You have a draft that is not posted yet.',
    resume: 'Continue draft',
    sending: 'Your post is on its way. Keep Cuetown open until it is posted.',
    kept: 'Your draft is kept on this phone.',
    discard: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardMessage: 'Its text and attachments go. The originals stay in your library.',
  },
  comments: {
    title: 'Comments',
    count_one: '{{count}} comment',
    count_other: '{{count}} comments',
    add: 'Add a comment',
    send: 'Send comment',
    options: 'Options for the comment by {{name}}',
    menu: 'Comment by {{name}}',
    emptyTitle: 'No comments yet',
    emptyText: 'Be the first to say something.',
    delete: {
      action: 'Delete comment',
      title: 'Delete your comment?',
      message: 'It disappears for everyone at once. Nobody is told, and you can undo it straight afterwards.',
      done: 'Comment deleted',
    },
    remove: {
      action: 'Remove comment',
      title: 'Remove this comment from your post?',
      message: 'It disappears for everyone at once, and this cannot be undone. {{name}} is not told.',
      done: 'Comment removed',
    },
  },
  media: {
    addEither: 'Add photos or a video',
    chooseVideo: 'Choose a video',
    video: 'Video',
    remove: { photo: 'Remove photo {{number}}', video: 'Remove the video' },
    notVideo: 'This file is not a video. Choose another.',
    tooLong:
      'This video runs {{length}}, and the limit is {{maxSeconds}} seconds. Trim it and choose it again.',
    tooLarge:
      'This video is {{megabytes}} MB, and the limit is {{maxMegabytes}} MB. Trim it and choose it again.',
    uploading: 'Uploading',
    uploaded: '{{percent}}% uploaded',
  },
} as const;
