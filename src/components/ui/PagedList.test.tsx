import { fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';

import { PagedList } from './PagedList';

jest.useFakeTimers();

const refetch = jest.fn(async () => {});
const fetchNextPage = jest.fn(async () => {});

function renderList(query, props = {}) {
  render(
    <PagedList
      query={{ data: undefined, error: null, fetchStatus: 'idle', refetch, fetchNextPage, ...query }}
      items={query.data}
      renderItem={(name) => <Text>{name}</Text>}
      getKey={(name) => name}
      empty={<Text>No buildings yet</Text>}
      {...props}
    />,
  );
}

test('the first fetch shows a skeleton', () => {
  renderList({ fetchStatus: 'fetching' });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a paused fetch with no cached data shows the offline state', () => {
  renderList({ fetchStatus: 'paused' });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a failed first fetch shows its message and can be retried', () => {
  renderList({ error: new Error('The server is busy.') });
  expect(screen.getByText('The server is busy.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a failed refetch keeps the cached items', () => {
  renderList({ data: ['Condominio Aurora'], error: new Error('The server is busy.') });
  expect(screen.getByText('Condominio Aurora')).toBeOnTheScreen();
});

test('an empty result shows the empty state', () => {
  renderList({ data: [] });
  expect(screen.getByText('No buildings yet')).toBeOnTheScreen();
});

test('an empty search result names the search text', () => {
  renderList({ data: [] }, { searchText: 'forli ' });
  expect(screen.getByText(/Nothing matches “forli”/)).toBeOnTheScreen();
});

test('reaching the end fetches the next page', () => {
  renderList({ data: ['Condominio Aurora'], hasNextPage: true });
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
