export const LISTING_CATEGORIES = ['cue', 'case', 'table', 'accessory', 'other'] as const;
