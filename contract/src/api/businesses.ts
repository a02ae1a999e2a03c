import { Id, Line, OneOf, Prose } from '../rules/fields.js';
import { PageQuery, type CreationDto } from './common.js';
import type { PlayerSummary } from './users.js';
import type { VenueSummary } from './venues.js';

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

export const BUSINESS_LIMITS = {
  name: { min: 2, max: 80 },
  description: { max: 2000 },
  contactNote: { max: 300 },
} as const;

const Name = (optional: boolean) => Line(BUSINESS_LIMITS.name, { optional, missing: 'Enter a name' });

class OptionalBusinessDto {
  @Prose(BUSINESS_LIMITS.description, { optional: true }) description?: string;
  /** Linking a venue gives no power over it. */
  @Id({ nullable: true }) venueId?: string | null;
  @Prose(BUSINESS_LIMITS.contactNote, { optional: true }) contactNote?: string;
}

export class CreateBusinessDto extends OptionalBusinessDto implements CreationDto {
  @Id({ optional: true }) clientId?: string;
  @Name(false) name!: string;
  @OneOf(BUSINESS_CATEGORIES) category!: BusinessCategory;
}

export class EditBusinessDto extends OptionalBusinessDto {
  @Name(true) name?: string;
  @OneOf(BUSINESS_CATEGORIES, { optional: true }) category?: BusinessCategory;
}

export class BusinessesQuery extends PageQuery {
  /** Without a venue, the list holds the viewer's own businesses. */
  @Id({ optional: true }) venueId?: string;
}

/** The badge on a post or an event made as a business. */
export interface BusinessSummary {
  id: string;
  name: string;
}

export interface Business extends BusinessSummary {
  /** The owner is not named across a block. */
  ownerId: string | null;
  owner: PlayerSummary | null;
  category: BusinessCategory;
  description: string;
  venueId: string | null;
  venue: VenueSummary | null;
  contactNote: string;
  createdAt: string;
}
