import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { installDevice } from '../src/platform/device';
import { ListingFormScreen } from '../src/screens/Market/ListingFormScreen';
import { listingsService } from '../src/services/listings.service';
import { useDraftStore } from '../src/store/draftStore';
import { renderScreen } from './support/render-screen';

beforeAll(() => installDevice({ apiUrl: 'https://cuetown.test', files: { readKept: async () => [] } }));

async function loadStoredDrafts(drafts: object) {
  await AsyncStorage.setItem('cuetown.postDrafts', JSON.stringify({ state: drafts, version: 0 }));
  await useDraftStore.persist.rehydrate();
}

test('a price changed after a lost response is reported as not published', async () => {
  await loadStoredDrafts({
    listing: { clientId: randomUUID(), title: 'Maple cue', category: 'cue', condition: 'used', price: '200' },
  });
  jest.spyOn(listingsService, 'create').mockImplementation(async (dto) => ({ ...dto, priceMinor: 25000 }));
  await renderScreen(ListingFormScreen);

  fireEvent.press(await screen.findByLabelText('Publish'));

  expect(await screen.findByText(/^Your earlier try did get through/)).toBeOnTheScreen();
});
