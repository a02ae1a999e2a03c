import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BlockedUsersScreen } from '../src/screens/Settings/BlockedUsersScreen';
import { usersService } from '../src/services/users.service';
import { useDialogStore } from '../src/store/dialogStore';
import { createPage, mockFirstResponse, renderScreen } from './support/render-screen';

const BLOCK = { id: 'block', blockedId: 'ben', displayName: 'Ben', createdAt: new Date().toISOString() };

const unblock = jest.spyOn(usersService, 'unblock').mockResolvedValue(undefined);
const answerQuestion = (isConfirmed: boolean) =>
  act(async () => useDialogStore.getState().question.answer(isConfirmed));

beforeEach(() => {
  unblock.mockClear();
  mockFirstResponse(usersService, 'blocks', createPage(BLOCK));
  renderScreen(BlockedUsersScreen);
});

test('a cancelled Unblock sends no request', async () => {
  fireEvent.press(await screen.findByLabelText('Unblock'));

  await answerQuestion(false);

  expect(unblock).not.toHaveBeenCalled();
});

test('a confirmed Unblock unblocks that player', async () => {
  fireEvent.press(await screen.findByLabelText('Unblock'));

  await answerQuestion(true);

  await waitFor(() => expect(unblock).toHaveBeenCalledWith('ben'));
});
