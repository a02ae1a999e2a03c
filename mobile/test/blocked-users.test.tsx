import { screen } from '@testing-library/react-native';
import { BlockedUsersScreen } from '../src/screens/Settings/BlockedUsersScreen';
import { usersService } from '../src/services/users.service';
import {
  answerQuestion,
  createPage,
  mockFirstResponse,
  pressControl,
  renderScreen,
} from './support/render-screen';

const BLOCK = { id: 'block', blockedId: 'ben', displayName: 'Ben', createdAt: new Date().toISOString() };

const unblock = jest.spyOn(usersService, 'unblock').mockResolvedValue(undefined);

beforeEach(async () => {
  unblock.mockClear();
  mockFirstResponse(usersService, 'blocks', createPage(BLOCK));
  await renderScreen(BlockedUsersScreen);
  await pressControl('Unblock');
});

test('a cancelled Unblock sends no request', async () => {
  await answerQuestion(false);

  expect(unblock).not.toHaveBeenCalled();
});

test('a confirmed Unblock unblocks that player', async () => {
  await answerQuestion(true);

  expect(unblock).toHaveBeenCalledWith('ben');
});

test('Unblock stays busy until the list has reloaded', async () => {
  await answerQuestion(true);

  expect(screen.getByLabelText('Unblock')).toBeBusy();
});
