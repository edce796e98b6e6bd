import { renderComponent } from '@dev/testing/render-component';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { QueryState } from '../QueryState';
import { Text } from '../Text';

type Query = Parameters<typeof QueryState<string>>[0]['query'];

function renderQuery(overrides: Partial<Query>) {
  const query: Query = {
    data: undefined,
    error: null,
    fetchStatus: 'idle',
    refetch: jest.fn(),
    ...overrides,
  };
  renderComponent(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
  return query;
}

it('shows progress only after one second', () => {
  renderQuery({ fetchStatus: 'fetching' });
  act(() => jest.advanceTimersByTime(999));
  expect(screen.queryByText('Loading…')).toBeNull();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByText('Loading…')).toBeOnTheScreen();
});

it('refetches on Retry', () => {
  const query = renderQuery({ error: new Error('failed') });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(query.refetch).toHaveBeenCalled();
});

it('keeps cached data when a refresh fails', () => {
  renderQuery({ data: 'Nasi Goreng', error: new Error('failed') });
  expect(screen.getByText('Nasi Goreng')).toBeOnTheScreen();
});

it('says that the phone is offline when nothing is cached', () => {
  renderQuery({ fetchStatus: 'paused' });
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
