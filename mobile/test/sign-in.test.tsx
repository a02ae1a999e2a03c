import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OpenedLinkScreen } from '../src/screens/Auth/OpenedLinkScreen';
import { authService } from '../src/services/auth.service';
import { sessionService } from '../src/services/session.service';
import { useDialogStore } from '../src/store/dialogStore';
import { useSessionStore } from '../src/store/sessionStore';
import { Failure } from '../src/utils/failure';
import { toast } from '../src/utils/toast';
import { answerQuestion, renderScreen } from './support/render-screen';

async function renderRejectedLink({ session, errorReply }) {
  useSessionStore.setState({ session });
  jest.spyOn(authService, 'verify').mockRejectedValue(new Failure('Rejected', errorReply));
  await renderScreen(OpenedLinkScreen, { token: 'token', resetPassword: false });
}

test('an expired link tells a signed-in player where to request another', async () => {
  await renderRejectedLink({ session: { userId: 'ann' }, errorReply: { code: 'link_expired' } });

  fireEvent.press(await screen.findByLabelText('Continue'));

  expect(await screen.findByText(/tap Enter code in your profile/)).toBeOnTheScreen();
});

test('keeping an account confirms that its deletion is cancelled', async () => {
  jest.spyOn(authService, 'keepAccount').mockResolvedValue({ userId: 'ann' });
  jest
    .spyOn(sessionService, 'adopt')
    .mockImplementation(async (session) => useSessionStore.setState({ session }));
  jest.spyOn(toast, 'done');
  const errorReply = { code: 'account_deleting', keepToken: 'token', purgeAt: '2030-01-01T00:00:00Z' };
  await renderRejectedLink({ session: null, errorReply });
  await waitFor(() => expect(useDialogStore.getState().question).toBeDefined());

  await answerQuestion(true);

  expect(toast.done).toHaveBeenCalledWith('Your account is no longer being deleted');
});
