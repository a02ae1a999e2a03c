import { CreatePostDto } from '@cuetown/contract';
import { act, screen } from '@testing-library/react-native';
import { FormScreen } from '../src/components/form';
import { MediaField } from '../src/components/form/MediaField';
import { useDtoForm } from '../src/hooks/useDtoForm';
import { useDialogStore } from '../src/store/dialogStore';
import { pickPhotos } from '../src/utils/photos';
import { pressControl, renderScreen } from './support/render-screen';

jest.mock('../src/utils/photos');

function PhotoForm() {
  const form = useDtoForm({ dto: CreatePostDto, defaults: { media: [] }, submit: async () => {} });
  return (
    <FormScreen title="Form" form={form} submit={{ label: 'Send', writes: false }}>
      <MediaField control={form.control} name="media" label="Photos" limit={4} />
    </FormScreen>
  );
}

async function pickPhoto() {
  await renderScreen(PhotoForm);
  await pressControl('Add a photo');
  await act(async () => void useDialogStore.getState().menu.items[0].onPress());
}

test('the submit button is disabled while picked photos are being prepared', async () => {
  pickPhotos.mockReturnValue(new Promise(() => {}));

  await pickPhoto();

  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('the submit button is enabled again if the photos cannot be prepared', async () => {
  pickPhotos.mockRejectedValue(new Error('Unsupported image format'));

  await pickPhoto();

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeEnabled();
});
