export const BUSINESS_CATEGORIES = [
  'hall',
  'club',
  'bar',
  'instructor',
  'organizer',
  'shop',
  'other',
] as const;
export type BusinessCategory = (typeof BUSINESS_CATEGORIES)[number];

/** The badge on a post or an event made as a business. */
export interface BusinessSummary {
  id: string;
  name: string;
}
