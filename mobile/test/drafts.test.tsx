import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { installDevice } from '../src/platform/device';
import { ListingFormScreen } from '../src/screens/Market/ListingFormScreen';
import { listingsService } from '../src/services/listings.service';
import { mediaService } from '../src/services/media.service';
import { useDialogStore } from '../src/store/dialogStore';
import { useDraftStore } from '../src/store/draftStore';
import { toast } from '../src/utils/toast';
import { pressControl, renderScreen, renderStack } from './support/render-screen';

// The user cancels the picker.
jest.mock('../src/utils/photos', () => ({ pickPhotos: async () => [] }));

const LISTING_DRAFT = {
  clientId: randomUUID(),
  title: 'Maple cue',
  category: 'cue',
  condition: 'used',
  price: '200',
};

beforeAll(() => installDevice({ apiUrl: 'https://cuetown.test', files: { readKept: async () => [] } }));

async function loadStoredDrafts(drafts: object) {
  await AsyncStorage.setItem('cuetown.postDrafts', JSON.stringify({ state: drafts, version: 0 }));
  await useDraftStore.persist.rehydrate();
}

test('a price changed after a lost response is reported as not published', async () => {
  await loadStoredDrafts({ listing: LISTING_DRAFT });
  jest.spyOn(listingsService, 'create').mockImplementation(async (dto) => ({ ...dto, priceMinor: 25000 }));
  await renderScreen(ListingFormScreen);

  fireEvent.press(await screen.findByLabelText('Publish'));

  expect(await screen.findByText(/^Your earlier try did get through/)).toBeOnTheScreen();
});

describe('an unchanged retry that uploads the photo again', () => {
  const FIRST_URL = 'https://cuetown.test/first-upload.jpg';
  const showSuccess = jest.spyOn(toast, 'done').mockImplementation(() => {});

  async function renderStoredDraft(fields: object) {
    const photo = { uri: 'file:///cue.jpg', kind: 'photo' };
    installDevice({
      apiUrl: 'https://cuetown.test',
      files: { readKept: async () => [photo], keep: async () => {} },
    });
    showSuccess.mockClear();
    jest.spyOn(mediaService, 'upload').mockResolvedValue({ url: 'https://cuetown.test/second-upload.jpg' });
    jest
      .spyOn(listingsService, 'create')
      .mockImplementation(async (dto) => ({ ...dto, photos: [{ url: FIRST_URL }] }));
    await loadStoredDrafts({ listing: { ...LISTING_DRAFT, ...fields } });
    await renderStack({ ListingForm: ListingFormScreen, ListingDetail: () => null });
  }

  test('succeeds for a draft that was stored without sentMediaUrls', async () => {
    await renderStoredDraft({});

    await pressControl('Publish');

    await waitFor(() => expect(showSuccess).toHaveBeenCalled());
  });

  test('succeeds after the photo picker was cancelled', async () => {
    await renderStoredDraft({ sentMediaUrls: [FIRST_URL] });
    await pressControl('Add a photo');
    await act(() => useDialogStore.getState().menu.items[0].onPress());

    await pressControl('Publish');

    await waitFor(() => expect(showSuccess).toHaveBeenCalled());
  });
});
