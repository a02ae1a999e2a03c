export const posts = {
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
