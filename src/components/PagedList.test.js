import { QueryClient, QueryClientProvider, useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { advanceTime, pressButton, waitForever } from '../../testSupport';
import { PagedList } from './PagedList';
import { Text } from './Text';

const FIRST_PAGE = { items: [{ id: 'first', day: 'Monday' }], nextCursor: 'second' };
const SECOND_PAGE = { items: [{ id: 'second', day: 'Monday' }], nextCursor: null };
const SERVER_ERROR = { code: 'service_unavailable' };

function ItemList({ fetchPage }) {
  const query = useInfiniteQuery({
    queryKey: ['items'],
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    retry: false,
  });
  return (
    <PagedList
      query={query}
      renderItem={(item) => <Text>{item.id}</Text>}
      getSectionTitle={(item) => item.day}
      empty={<Text>No items</Text>}
    />
  );
}

async function renderList(fetchPage) {
  jest.useFakeTimers();
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ItemList fetchPage={fetchPage} />
    </QueryClientProvider>,
  );
  await advanceTime(1);
}

async function fireListEvent(eventName) {
  const list = screen.UNSAFE_getByType(FlatList);
  fireEvent(
    eventName === 'refresh' ? screen.UNSAFE_getByProps({ refreshing: false }) : list,
    eventName,
  );
  await advanceTime(1);
}

test('shows a skeleton before the first page arrives', async () => {
  await renderList(waitForever);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state when there are no items', async () => {
  await renderList(async () => ({ items: [], nextCursor: null }));

  expect(screen.getByText('No items')).toBeOnTheScreen();
});

test('Retry loads the list after an error', async () => {
  await renderList(jest.fn().mockRejectedValueOnce(SERVER_ERROR).mockResolvedValue(FIRST_PAGE));

  await pressButton('Retry');

  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('appends the next page to the same section', async () => {
  await renderList(jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(SECOND_PAGE));

  await fireListEvent('endReached');

  expect(screen.getByText('second')).toBeOnTheScreen();
  expect(screen.getAllByText('Monday')).toHaveLength(1);
});

test.each(['endReached', 'refresh'])(
  'keeps the items and offers Retry when %s fails',
  async (eventName) => {
    await renderList(jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockRejectedValue(SERVER_ERROR));

    await fireListEvent(eventName);

    expect(screen.getByText('first')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Retry/ })).toBeOnTheScreen();
  },
);
