import { CreateListingDto, readPrice, writePrice, type Listing } from '@cuetown/contract';
import { getMediaUri, type FormMedia } from '../../hooks/useUploads';
import { phoneCurrency, phoneDecimalMark } from '../../utils/prices';

/** The form's values for `listing`, or those of a blank form. */
export const getListingValues = (listing?: Listing) => ({
  media: (listing?.photos ?? []) as FormMedia[],
  title: listing?.title ?? '',
  category: listing?.category ?? '',
  condition: listing?.condition ?? '',
  price: listing ? writePrice(listing.priceMinor, listing.currency, phoneDecimalMark()) : '',
  currency: listing?.currency ?? phoneCurrency(),
  description: listing?.description ?? '',
  status: listing?.status ?? 'active',
});

export type ListingValues = ReturnType<typeof getListingValues>;

export const parsePrice = ({ price, currency }: Pick<ListingValues, 'price' | 'currency'>) =>
  readPrice(price, currency, phoneDecimalMark());

/** The `useDtoForm` options that the new and the edit form share. */
export const LISTING_VALIDATION = {
  dto: CreateListingDto,
  check: (values: ListingValues) => ({ price: parsePrice(values).fault }),
  toInput: (values: ListingValues) => ({
    ...values,
    priceMinor: parsePrice(values).priceMinor,
    photos: values.media.map(getMediaUri),
  }),
  shownAt: { priceMinor: 'price', photos: 'media' },
} as const;

export const hasText = ({ title, price, description }: ListingValues): boolean =>
  [title, price, description].some((text) => text.trim() !== '');

const SCALAR_FIELDS = [
  'title',
  'category',
  'condition',
  'priceMinor',
  'currency',
  'description',
  'status',
] as const;

export const matchesRequest = (listing: Listing, dto: CreateListingDto): boolean =>
  SCALAR_FIELDS.every((field) => listing[field] === dto[field]);
