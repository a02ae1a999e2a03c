export const POST_LIMITS = { text: { max: 2000 }, photos: 4, comment: { min: 1, max: 500 } } as const;
