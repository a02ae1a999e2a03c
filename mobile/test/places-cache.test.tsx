import { act } from '@testing-library/react-native';
import { useBusiness, useSaveBusiness } from '../src/hooks/useBusinesses';
import { useSaveVenue } from '../src/hooks/useVenues';
import { businessesService } from '../src/services/businesses.service';
import { queryClient } from '../src/services/queryCache';
import { venuesService } from '../src/services/venues.service';
import { createPage, mockFirstResponse, mockPendingResponse, renderQueryHook } from './support/render-screen';

const business = { id: 'business-1', name: 'Corner Pocket' };

const setCachedItems = (queryKey, items) =>
  queryClient.setQueryData(queryKey, { pages: [createPage(...items)], pageParams: [''] });

const getCachedItems = (queryKey) => queryClient.getQueryData(queryKey).pages[0].items;

beforeEach(() => queryClient.clear());

test('an edited venue changes in a cached list and keeps its distance', async () => {
  setCachedItems(['venues', 'nearby'], [{ id: 'venue-1', name: 'Rack Room', distanceMetres: 800 }]);
  mockFirstResponse(venuesService, 'edit', { id: 'venue-1', name: 'Back Room' });
  const result = renderQueryHook(() => useSaveVenue('venue-1'));

  await act(() => result.current.submit({ name: 'Back Room' }));

  expect(getCachedItems(['venues', 'nearby'])).toEqual([
    { id: 'venue-1', name: 'Back Room', distanceMetres: 800 },
  ]);
});

test("a created business is added to the owner's cached list", async () => {
  setCachedItems(['businesses', 'mine'], []);
  mockFirstResponse(businessesService, 'create', business);
  const result = renderQueryHook(() => useSaveBusiness());

  await act(() => result.current.submit({ name: business.name }));

  expect(getCachedItems(['businesses', 'mine'])).toEqual([business]);
});

test("a business's detail starts from a cached list's copy", () => {
  setCachedItems(['businesses', 'mine'], [business]);
  mockPendingResponse(businessesService, 'read');

  const result = renderQueryHook(() => useBusiness(business.id));

  expect(result.current.data).toEqual(business);
});
