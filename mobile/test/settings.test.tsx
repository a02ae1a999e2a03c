import { screen } from '@testing-library/react-native';
import { ChangeEmailScreen } from '../src/screens/Settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../src/screens/Settings/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../src/screens/Settings/ConfirmEmailScreen';
import { SettingsScreen } from '../src/screens/Settings/SettingsScreen';
import { authService } from '../src/services/auth.service';
import { usersService } from '../src/services/users.service';
import {
  fillField,
  mockFirstResponse,
  mockPendingResponse,
  pressControl,
  renderStack,
} from './support/render-screen';

const SCREENS = {
  Settings: SettingsScreen,
  ChangeEmail: ChangeEmailScreen,
  ConfirmEmail: ConfirmEmailScreen,
  ChangePassword: ChangePasswordScreen,
};
const PROFILE = { id: 'user-1', email: 'old@example.com', hasPassword: true, mutedNotices: [] };

async function renderSettings(profile = PROFILE) {
  mockFirstResponse(usersService, 'me', profile);
  await renderStack(SCREENS);
}

async function requestEmailChange(newEmail: string) {
  await renderSettings();
  await pressControl(/^Change e-mail address/);
  await fillField('New e-mail address', newEmail);
  await fillField('Current password', 'first password');
  await pressControl('Send code to new address');
}

beforeEach(() => {
  jest.spyOn(authService, 'legal').mockResolvedValue({ contactEmail: 'help@example.com' });
  for (const method of ['sendIdentityCode', 'changePassword', 'requestEmailChange', 'confirmEmailChange'])
    jest.spyOn(authService, method).mockResolvedValue(undefined);
});

test('Settings shows a skeleton, and offers sign-out, while the profile loads', async () => {
  mockPendingResponse(usersService, 'me');
  await renderStack(SCREENS);
  await screen.findByText('help@example.com');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign out')).toBeEnabled();
});

test('Settings shows a confirmed address before the profile is refetched', async () => {
  await requestEmailChange('new@example.com');
  await fillField('Code', '123456');
  await pressControl('Continue');
  expect(await screen.findByLabelText('Change e-mail address, new@example.com')).toBeOnTheScreen();
});

test('Settings offers to change a first password before the profile is refetched', async () => {
  await renderSettings({ ...PROFILE, hasPassword: false });
  await pressControl('Set a password');
  await fillField('New password', 'first password');
  await fillField('Code', '123456');
  await pressControl('Save');
  expect(await screen.findByLabelText('Change password')).toBeOnTheScreen();
});

test('the current address is rejected as the new one', async () => {
  await requestEmailChange(' Old@example.com');
  expect(await screen.findByText('This is already your address')).toBeOnTheScreen();
});

test('"Ask for a new code" returns to the form with the new address filled in', async () => {
  await requestEmailChange('new@example.com');
  await pressControl('Ask for a new code');
  expect(await screen.findByLabelText('New e-mail address')).toHaveDisplayValue('new@example.com');
});

test('the identity proof switches from a code back to the password', async () => {
  await renderSettings();
  await pressControl('Change password');
  await pressControl('E-mail me a code instead');
  await pressControl('Use my password instead');
  expect(await screen.findByLabelText('Current password')).toBeOnTheScreen();
});

test('switching the identity proof clears the error of the hidden field', async () => {
  await renderSettings();
  await pressControl('Change password');
  await fillField('New password', 'second password');
  await pressControl('Save');
  await screen.findByText('Check the fields marked in red.');

  await pressControl('E-mail me a code instead');

  await screen.findByLabelText('Code');
  expect(screen.queryByText('Check the fields marked in red.')).toBeNull();
});
