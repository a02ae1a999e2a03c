import type { VenueSummary } from '@cuetown/contract';
import { create } from 'zustand';

/** Hands a venue to the form field that last asked for one. A route's parameters cannot carry a function. */
export const useVenueChoiceStore = create<{ choose?: (venue: VenueSummary) => void }>(() => ({}));
