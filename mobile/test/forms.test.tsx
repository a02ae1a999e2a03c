import { EmailLinkDto } from '@cuetown/contract';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { FormScreen, TextField } from '../src/components/form';
import { Button } from '../src/components/ui';
import { useDtoForm } from '../src/hooks/useDtoForm';
import { Failure } from '../src/utils/failure';
import { renderScreen } from './support/render-screen';

async function renderForm({ submit, check, onFieldPress = () => {} }) {
  await renderScreen(function TestForm() {
    const form = useDtoForm({
      dto: EmailLinkDto,
      defaults: { email: 'ann@example.com', repeatedEmail: '' },
      toInput: ({ email }) => ({ email }),
      check,
      submit,
    });
    return (
      <FormScreen title="Form" form={form} submit={{ label: 'Send', writes: false }}>
        <TextField control={form.control} name="email" label="E-mail" />
        <TextField control={form.control} name="repeatedEmail" label="Repeat it" />
        <Button label="Add photo" onPress={onFieldPress} />
      </FormScreen>
    );
  });
}

test('the fields ignore touches while the form is saving', async () => {
  const onFieldPress = jest.fn();
  await renderForm({ submit: () => new Promise(() => {}), onFieldPress });
  fireEvent.press(screen.getByText('Send'));
  await screen.findByRole('button', { name: 'Send', busy: true });

  fireEvent.press(screen.getByText('Add photo'));

  expect(onFieldPress).not.toHaveBeenCalled();
});

test('editing a field clears the error of the last attempt', async () => {
  await renderForm({ submit: () => Promise.reject(new Error('Request failed')) });
  fireEvent.press(screen.getByText('Send'));
  await screen.findByRole('alert');

  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), 'bo@example.com');

  expect(screen.queryByRole('alert')).toBeNull();
});

test("editing a field clears another field's error that the edit fixes", async () => {
  await renderForm({
    check: ({ email, repeatedEmail }) => ({ email: email !== repeatedEmail && 'They differ' }),
  });
  fireEvent.press(screen.getByText('Send'));
  await screen.findByText('They differ');

  await fireEventAsync.changeText(screen.getByLabelText('Repeat it'), 'ann@example.com');

  expect(screen.queryByText('They differ')).toBeNull();
});

test("editing a field keeps the server's error on another field", async () => {
  await renderForm({
    submit: () => Promise.reject(new Failure('Refused', { fields: { email: 'It is taken' } })),
  });
  fireEvent.press(screen.getByText('Send'));
  await screen.findByText('It is taken');

  await fireEventAsync.changeText(screen.getByLabelText('Repeat it'), 'ann');

  expect(screen.getByText('It is taken')).toBeOnTheScreen();
});
