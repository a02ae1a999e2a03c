export const ownData = {} as const;
