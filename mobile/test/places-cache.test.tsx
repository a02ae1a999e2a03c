import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useBusiness, useSaveBusiness } from '../src/hooks/useBusinesses';
import { useSaveVenue } from '../src/hooks/useVenues';
import { businessesService } from '../src/services/businesses.service';
import { queryClient } from '../src/services/queryCache';
import { venuesService } from '../src/services/venues.service';
import { createPage, mockFirstResponse } from './support/render-screen';

const business = { id: 'business-1', name: 'Corner Pocket' };

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

const setCachedItems = (queryKey, items) =>
  queryClient.setQueryData(queryKey, { pages: [createPage(...items)], pageParams: [''] });

const getCachedItems = (queryKey) => queryClient.getQueryData(queryKey).pages[0].items;

// The default scheduler is a timer, which fires after `act` has returned.
notifyManager.setScheduler(queueMicrotask);

beforeEach(() => queryClient.clear());

test('an edited venue changes in a cached list and keeps its distance', async () => {
  setCachedItems(['venues', 'nearby'], [{ id: 'venue-1', name: 'Rack Room', distanceMetres: 800 }]);
  mockFirstResponse(venuesService, 'edit', { id: 'venue-1', name: 'Back Room' });
  const { result } = renderHook(() => useSaveVenue('venue-1'), { wrapper });

  await act(() => result.current.submit({ name: 'Back Room' }));

  expect(getCachedItems(['venues', 'nearby'])).toEqual([
    { id: 'venue-1', name: 'Back Room', distanceMetres: 800 },
  ]);
});

test("a created business is added to the owner's cached list", async () => {
  setCachedItems(['businesses', 'mine'], []);
  mockFirstResponse(businessesService, 'create', business);
  const { result } = renderHook(() => useSaveBusiness(), { wrapper });

  await act(() => result.current.submit({ name: business.name }));

  expect(getCachedItems(['businesses', 'mine'])).toEqual([business]);
});

test("a business's detail starts from a cached list's copy", () => {
  setCachedItems(['businesses', 'mine'], [business]);
  jest.spyOn(businessesService, 'read').mockReturnValue(new Promise(() => {}));

  const { result } = renderHook(() => useBusiness(business.id), { wrapper });

  expect(result.current.data).toEqual(business);
});
