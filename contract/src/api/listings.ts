import { Field } from '../rules/field.js';
import { Line, ListOf, OneOf, Prose, textRule, Whole } from '../rules/fields.js';
import { CURRENCIES, MAX_PRICE_MINOR } from '../rules/money.js';
import { CreationDto, RadiusQuery } from './common.js';
import { MEDIA_LIMITS, type Media } from './media.js';
import type { PlayerSummary } from './users.js';

export * from '../rules/money.js';

export const LISTING_CATEGORIES = ['cue', 'case', 'table', 'accessory', 'other'] as const;
export type ListingCategory = (typeof LISTING_CATEGORIES)[number];

export const LISTING_CONDITIONS = ['new', 'likeNew', 'used', 'forParts'] as const;
export type ListingCondition = (typeof LISTING_CONDITIONS)[number];

export const LISTING_STATUSES = ['active', 'reserved', 'sold', 'removed'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const LISTING_LIMITS = {
  title: { min: 3, max: 80 },
  description: { max: 4000 },
  photos: { max: 6 },
} as const;

const Title = (optional: boolean) => Line(LISTING_LIMITS.title, { optional, missing: 'Enter a title' });

const Price = (optional: boolean) => Whole({ max: MAX_PRICE_MINOR }, { optional });

const Currency = (optional: boolean) =>
  Field(
    {
      schema: { type: 'string', enum: CURRENCIES },
      tidy: (code) => (typeof code === 'string' ? code.trim().toUpperCase() : code),
      fault: (code) =>
        !CURRENCIES.some((known) => known === code) && 'Use a currency code, such as USD or EUR',
    },
    { optional },
  );

const Description = () => Prose(LISTING_LIMITS.description, { optional: true });

const urlRule = textRule(MEDIA_LIMITS.url);
const getUploadUrl = (upload: unknown) =>
  typeof upload === 'object' && upload !== null && 'url' in upload ? upload.url : upload;

/** Uploads in display order. Each is a `url`, or a `Media` object, of which only `url` is read. */
const Photos = () =>
  ListOf({ ...urlRule, tidy: (upload) => urlRule.tidy?.(getUploadUrl(upload)) }, LISTING_LIMITS.photos, {
    optional: true,
  });

export class CreateListingDto extends CreationDto {
  @Title(false) title!: string;
  @OneOf(LISTING_CATEGORIES) category!: ListingCategory;
  @OneOf(LISTING_CONDITIONS) condition!: ListingCondition;
  @Price(false) priceMinor!: number;
  @Currency(false) currency!: string;
  @Description() description?: string;
  @Photos() photos?: string[];
  @OneOf(LISTING_STATUSES, { optional: true }) status?: ListingStatus;
}

export class EditListingDto {
  @Title(true) title?: string;
  @OneOf(LISTING_CATEGORIES, { optional: true }) category?: ListingCategory;
  @OneOf(LISTING_CONDITIONS, { optional: true }) condition?: ListingCondition;
  @Price(true) priceMinor?: number;
  @Currency(true) currency?: string;
  @Description() description?: string;
  @Photos() photos?: string[];
  @OneOf(LISTING_STATUSES, { optional: true }) status?: ListingStatus;
}

export class ListingsQuery extends RadiusQuery {
  @OneOf(LISTING_CATEGORIES, { optional: true }) category?: ListingCategory;
}

/** What a conversation shows of its listing. */
export interface ListingSummary {
  id: string;
  title: string;
  priceMinor: number;
  currency: string;
  status: ListingStatus;
  thumbnailUrl: string | null;
}

export interface Listing extends ListingSummary {
  sellerId: string;
  seller: PlayerSummary;
  category: ListingCategory;
  condition: ListingCondition;
  photos: Media[];
  description: string;
  /** Whole kilometres to the seller's home area. */
  distanceKm: number;
  createdAt: string;
}
