import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { venueFilters } from '../src/hooks/useVenues';
import { MapStatus } from '../src/screens/Places/MapStatus';
import { PlacesFilters } from '../src/screens/Places/PlacesFilters';

test('in a narrow window, one chip sets the venue type and counts the active filters', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320, fontScale: 1 } });
  venueFilters.set({ tableKind: 'snooker' });
  render(<PlacesFilters />, { wrapper: PaperProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Filter: Snooker' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Type · Hall' }));

  expect(screen.getByRole('button', { name: 'Filter: Hall · Snooker' })).toHaveTextContent(/2/);
});

test('an empty map offers no action until the nearby venues are loaded', () => {
  render(<MapStatus isEmpty query={{ data: {} }} nearby={{ items: [], query: { isLoading: true } }} />);

  expect(screen.getByText('Looking for places')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
