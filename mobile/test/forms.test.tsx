import { EmailLinkDto } from '@cuetown/contract';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { FormScreen, TextField } from '../src/components/form';
import { Button } from '../src/components/ui';
import { useDtoForm } from '../src/hooks/useDtoForm';
import { renderScreen } from './support/render-screen';

function renderForm({ submit, onFieldPress = () => {} }) {
  renderScreen(function TestForm() {
    const form = useDtoForm({ dto: EmailLinkDto, defaults: { email: 'ann@example.com' }, submit });
    return (
      <FormScreen title="Form" form={form} submit={{ label: 'Send', writes: false }}>
        <TextField control={form.control} name="email" label="E-mail" />
        <Button label="Add photo" onPress={onFieldPress} />
      </FormScreen>
    );
  });
}

test('the fields ignore touches while the form is saving', async () => {
  const onFieldPress = jest.fn();
  renderForm({ submit: () => new Promise(() => {}), onFieldPress });
  fireEvent.press(screen.getByText('Send'));
  await screen.findByRole('button', { name: 'Send', busy: true });

  fireEvent.press(screen.getByText('Add photo'));

  expect(onFieldPress).not.toHaveBeenCalled();
});

test('editing a field clears the error of the last attempt', async () => {
  renderForm({ submit: () => Promise.reject(new Error('Request failed')) });
  fireEvent.press(screen.getByText('Send'));
  await screen.findByRole('alert');

  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), 'bo@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});
