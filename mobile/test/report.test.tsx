import { fireEvent, screen } from '@testing-library/react-native';
import { ReportScreen } from '../src/screens/Report/ReportScreen';
import { reportsService } from '../src/services/reports.service';
import { Failure } from '../src/utils/failure';
import { renderScreen } from './support/render-screen';

test('a report of a deleted message suggests reporting its author', async () => {
  const notFoundError = new Failure('This message is not available', { statusCode: 404 });
  jest.spyOn(reportsService, 'create').mockRejectedValue(notFoundError);
  await renderScreen(ReportScreen, {
    targetKind: 'message',
    targetId: '5b0c3f0e-8a51-4d7c-9f0b-2f6d1c7e4a10',
  });

  fireEvent.press(await screen.findByLabelText('Abuse'));
  fireEvent.press(screen.getByLabelText('Send report'));

  expect(await screen.findByText('You can still report its author from their profile.')).toBeOnTheScreen();
});
