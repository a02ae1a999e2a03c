import { CreatePostDto } from '@cuetown/contract';
import { act, screen } from '@testing-library/react-native';
import { FormScreen } from '../src/components/form';
import { MediaField } from '../src/components/form/MediaField';
import { ProfilePhotoField } from '../src/components/form/ProfilePhotoField';
import { useDtoForm } from '../src/hooks/useDtoForm';
import { useDialogStore } from '../src/store/dialogStore';
import { pickPhotos } from '../src/utils/photos';
import { pressControl, renderScreen } from './support/render-screen';

jest.mock('../src/utils/photos');

const FIELDS = {
  MediaField: ({ control }) => <MediaField control={control} name="media" label="Photos" limit={4} />,
  ProfilePhotoField: ({ control }) => <ProfilePhotoField control={control} name="photo" displayName="Ann" />,
};

describe.each(Object.entries(FIELDS))('%s', (_, Field) => {
  function PhotoForm() {
    const form = useDtoForm({
      dto: CreatePostDto,
      defaults: { media: [], photo: null },
      submit: async () => {},
    });
    return (
      <FormScreen title="Form" form={form} submit={{ label: 'Send', writes: false }}>
        <Field control={form.control} />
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

    expect(screen.getByLabelText('Send')).toBeEnabled();
  });
});
