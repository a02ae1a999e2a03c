import { waitFor } from '@testing-library/react-native';
import { useListedItem } from '../src/hooks/useListedItem';
import { queryClient } from '../src/services/queryCache';
import { Failure } from '../src/utils/failure';
import { createPage, renderQueryHook } from './support/render-screen';

const LISTED_POST = { id: 'post', text: 'Ran out from the break' };

async function renderFailedDetail(statusCode: number) {
  queryClient.clear();
  queryClient.setQueryData(['posts', 'feed'], { pages: [createPage(LISTED_POST)], pageParams: [''] });
  const fetchPost = () => Promise.reject(new Failure('Request failed', { statusCode }));
  const result = renderQueryHook(() => ({ ...useListedItem(['posts', LISTED_POST.id], fetchPost) }));
  await waitFor(() => expect(result.current.isError).toBe(true));
  return result.current;
}

test("a detail keeps the list's copy after a server error", async () => {
  const { data } = await renderFailedDetail(503);

  expect(data).toEqual(LISTED_POST);
});

test("a detail drops the list's copy after a 404", async () => {
  const { data } = await renderFailedDetail(404);

  expect(data).toBeUndefined();
});
