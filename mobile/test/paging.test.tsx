import { FlashList } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { PagedList } from '../src/components/layout';
import { refresh } from '../src/hooks/cache';
import { useList } from '../src/hooks/useList';
import { ListSection } from '../src/screens/Places/ListSection';
import { Failure } from '../src/utils/failure';
import { pressControl, renderScreen } from './support/render-screen';

const EMPTY_STATE = { icon: 'people', title: 'No rows' };

/** Every page request so far. Each stays pending until the test settles it. */
let requests;

const fetchPage = ({ cursor }) =>
  new Promise((resolve, reject) => requests.push({ cursor, resolve, reject }));

const resolveLastRequest = (id: string, nextCursor: string | null = null) =>
  act(async () => requests.at(-1).resolve({ items: [{ id }], nextCursor }));

const renderRow = ({ id }) => <Text testID="row">{id}</Text>;

const getRowIds = () => screen.getAllByTestId('row').map((row) => row.props.children);

const startRefetch = () => act(async () => void refresh(['players']));

const pullToRefresh = () =>
  act(async () => screen.UNSAFE_getByType(FlashList.type).props.refreshControl.props.onRefresh());

beforeEach(() => {
  requests = [];
  onlineManager.setOnline(true);
});

describe('PagedList', () => {
  // The list is shorter than the viewport, so its end is always in view.
  function ListScreen() {
    return <PagedList list={useList(['players'], fetchPage)} renderItem={renderRow} empty={EMPTY_STATE} />;
  }

  beforeEach(async () => {
    await renderScreen(ListScreen);
    await resolveLastRequest('first', 'page-2');
  });

  test('a reload replaces the first page before it requests the second', async () => {
    await resolveLastRequest('second');

    await pullToRefresh();
    await resolveLastRequest('new first', 'new-page-2');

    expect(getRowIds()).toEqual(['new first']);
    expect(requests.at(-1).cursor).toBe('new-page-2');
  });

  test('a page request that a refetch cancelled is sent again', async () => {
    await startRefetch();
    await resolveLastRequest('first', 'page-2');

    expect(requests.map(({ cursor }) => cursor)).toEqual([undefined, 'page-2', undefined, 'page-2']);
  });

  test('a failed refetch shows its error in place of the loading footer', async () => {
    await startRefetch();
    await act(async () => requests.at(-1).reject(new Failure('Too many requests', { statusCode: 429 })));

    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    // The header shows it too.
    expect(screen.getAllByText('Too many requests')).toHaveLength(2);
  });

  test('an offline reload keeps every loaded page', async () => {
    await resolveLastRequest('second');
    act(() => onlineManager.setOnline(false));

    await pullToRefresh();

    expect(getRowIds()).toEqual(['first', 'second']);
  });
});

test('"Show more" in a ListSection does not cancel a refetch', async () => {
  function SectionScreen() {
    return <ListSection title="Rows" list={useList(['players'], fetchPage)} renderItem={renderRow} />;
  }
  await renderScreen(SectionScreen);
  await resolveLastRequest('first', 'page-2');
  await startRefetch();

  await pressControl('Show more');
  await resolveLastRequest('new first');

  expect(getRowIds()).toEqual(['new first']);
});
