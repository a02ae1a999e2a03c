import type { ContentKind } from '@cuetown/contract';
import type { IconName } from '../../components/ui';

export const CONTENT_ICONS: Record<ContentKind, IconName> = {
  post: 'newspaper',
  comment: 'chatbubble',
  like: 'heart',
  listing: 'pricetag',
  message: 'chatbubbles',
  event: 'trophy',
  venue: 'location',
  regular: 'star',
  team: 'people',
  business: 'storefront',
  practice: 'stopwatch',
};

/** The screen that receives an item's `opensId`. */
export const DETAIL_SCREENS = {
  post: 'PostDetail',
  comment: 'PostDetail',
  like: 'PostDetail',
  listing: 'ListingDetail',
  message: 'Conversation',
  event: 'EventDetail',
  venue: 'VenueDetail',
  regular: 'VenueDetail',
  team: 'TeamDetail',
  business: 'BusinessProfile',
} as const;

/** The route that each kind's empty state opens. `writes` marks a form. */
export const CREATION_ROUTES = {
  post: { screen: 'Composer', writes: true },
  comment: { tab: 'Feed' },
  like: { tab: 'Feed' },
  listing: { tab: 'Market' },
  message: { tab: 'Chats' },
  event: { screen: 'EventForm', writes: true },
  venue: { tab: 'Map' },
  regular: { tab: 'Map' },
  team: { screen: 'MyTeams' },
  business: { screen: 'MyBusiness' },
  practice: { screen: 'Practice' },
} as const;
