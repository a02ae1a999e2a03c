import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { WindowMetricsProvider } from '../src/components/ui';
import { venueFilters } from '../src/hooks/useVenues';
import { MapStatus } from '../src/screens/Places/MapStatus';
import { PinField } from '../src/screens/Places/PinField';
import { PlacesFilters } from '../src/screens/Places/PlacesFilters';
import { positionService } from '../src/services/position.service';
import { usersService } from '../src/services/users.service';
import { mockFirstResponse, renderScreen } from './support/render-screen';

const PIN_ERRORS = { point: { type: 'rule', message: 'Place the pin on the map' } };

function InvalidPinField() {
  const { control } = useForm({ defaultValues: { point: null }, errors: PIN_ERRORS });
  return <PinField control={control} />;
}

test('in a narrow window, one chip sets the venue type and counts the active filters', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320, fontScale: 1 } });
  venueFilters.set({ tableKind: 'snooker' });
  render(
    <WindowMetricsProvider>
      <PlacesFilters />
    </WindowMetricsProvider>,
    { wrapper: PaperProvider },
  );

  fireEvent.press(await screen.findByLabelText('Filter: Snooker'));
  fireEvent.press(await screen.findByLabelText('Type · Hall'));

  expect(await screen.findByLabelText('Filter: Hall · Snooker')).toHaveTextContent(/2/);
});

test.each([
  { pendingQuery: 'its own query', isFetching: true, isLoading: false },
  { pendingQuery: 'the nearby list', isFetching: false, isLoading: true },
])('an empty map shows its loading state while $pendingQuery is pending', ({ isFetching, isLoading }) => {
  render(<MapStatus isEmpty query={{ data: {}, isFetching }} nearby={{ items: [], query: { isLoading } }} />);

  expect(screen.getByText('Looking for places')).toBeOnTheScreen();
});

test('an invalid pin field reports a denied location permission', async () => {
  mockFirstResponse(usersService, 'me', {});
  jest.spyOn(positionService, 'getPermission').mockResolvedValue({ granted: false, canAskAgain: true });
  jest.spyOn(positionService, 'requestPosition').mockResolvedValue(null);
  await renderScreen(InvalidPinField);
  await screen.findByText(PIN_ERRORS.point.message);

  fireEvent.press(screen.getByLabelText('I am there now'));

  expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
});
