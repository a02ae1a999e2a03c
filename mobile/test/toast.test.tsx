import { act, render, screen } from '@testing-library/react-native';
import { Overlays } from '../src/components/layout/Overlays';
import { WindowMetricsProvider } from '../src/components/ui';
import { toast } from '../src/utils/toast';

const UNDO_ACTION = { label: 'Undo', durationSeconds: 27, onPress: jest.fn() };

beforeEach(async () => {
  jest.useFakeTimers();
  render(<Overlays />, { wrapper: WindowMetricsProvider });
  await act(async () => toast.done('Comment added'));
});

afterEach(() => {
  jest.useRealTimers();
});

test("the previous toast's timer does not hide a toast that has not rendered yet", async () => {
  await act(async () => {
    toast.done('Comment deleted', UNDO_ACTION);
    jest.advanceTimersByTime(3000);
  });

  expect(screen.getByLabelText('Undo')).toBeOnTheScreen();
});

test('a toast that replaced another is hidden after its own duration', async () => {
  await act(async () => toast.done('Comment deleted', UNDO_ACTION));

  await act(async () => jest.advanceTimersByTime(UNDO_ACTION.durationSeconds * 1000));

  expect(screen.queryByLabelText('Undo')).not.toBeOnTheScreen();
});
