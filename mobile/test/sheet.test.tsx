import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Sheet, WindowMetricsProvider } from '../src/components/ui';
import './support/render-screen';

test('an incoming link closes a sheet', async () => {
  const addListener = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const onClose = jest.fn();
  render(
    <WindowMetricsProvider>
      <Sheet title="Game" onClose={onClose} />
    </WindowMetricsProvider>,
    { wrapper: PaperProvider },
  );
  await screen.findByText('Game');
  const [, urlListener] = addListener.mock.lastCall;

  act(() => urlListener({ url: 'cuetown://events/42' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
