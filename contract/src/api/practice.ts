export const PRACTICE_LIMITS = { minutes: { min: 1, max: 600 } } as const;
