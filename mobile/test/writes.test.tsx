import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Button } from '../src/components/ui';
import { useList } from '../src/hooks/useList';
import { useWrite } from '../src/hooks/useWrite';
import { createPage, mockFirstResponse, pressControl, renderScreen } from './support/render-screen';

/** Runs a write that succeeds, and returns once its refetch is pending. */
async function runWriteWithSlowRefetch(updateCache?: () => void) {
  const service = { list: () => {} };
  const fetchPage = mockFirstResponse(service, 'list', createPage());
  await renderScreen(function TestScreen() {
    const { query } = useList(['connections'], service.list);
    const write = useWrite({ send: async () => {}, refreshes: ['connections'], updateCache });
    return query.data && <Button label="Accept" busy={write.isPending} onPress={() => write.run()} />;
  });
  await pressControl('Accept');
  expect(fetchPage).toHaveBeenCalledTimes(2);
}

test('a write that does not update the cache is pending until the refetch completes', async () => {
  await runWriteWithSlowRefetch();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeBusy();
});

test('a write that updates the cache does not wait for the refetch', async () => {
  await runWriteWithSlowRefetch(jest.fn());
  expect(screen.getByRole('button', { name: 'Accept' })).not.toBeBusy();
});

describe('going offline', () => {
  afterEach(() => act(() => onlineManager.setOnline(true)));

  test('ends the wait for the refetch', async () => {
    await runWriteWithSlowRefetch();

    await act(async () => onlineManager.setOnline(false));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Accept' })).not.toBeBusy());
  });
});
