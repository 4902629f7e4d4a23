import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeNetwork } from '../../dev/fakes/device';
import PaginatedList from '../../src/components/PaginatedList';
import { ServicesContext } from '../../src/hooks/useServices';
import '../../src/i18n';

jest.useFakeTimers();

const SERVICES = { network: createFakeNetwork() };

function List(queryState) {
  const query = {
    data: {},
    items: [{ id: 'first' }],
    hasNextPage: true,
    ...queryState,
  };
  return (
    <ServicesContext value={SERVICES}>
      <PaginatedList
        query={query}
        renderItem={({ item }) => <Text>{item.id}</Text>}
        footer={<Text>End</Text>}
      />
    </ServicesContext>
  );
}

function reachEnd() {
  return fireEvent(screen.getByText('first'), 'endReached');
}

it('fetches the next page at the end of the list', async () => {
  const fetchNextPage = jest.fn();
  await render(<List fetchNextPage={fetchNextPage} />);

  await reachEnd();

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it('defers the next page until a refetch is over', async () => {
  const fetchNextPage = jest.fn();
  await render(<List fetchNextPage={fetchNextPage} isFetching />);
  await reachEnd();
  expect(fetchNextPage).not.toHaveBeenCalled();

  await screen.rerender(<List fetchNextPage={fetchNextPage} />);

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it('retries a failed page only on request', async () => {
  const fetchNextPage = jest.fn();
  await render(<List fetchNextPage={fetchNextPage} isError />);
  await reachEnd();

  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

it('shows the footer only after the last page', async () => {
  await render(<List />);
  expect(screen.queryByText('End')).toBeNull();

  await screen.rerender(<List hasNextPage={false} />);

  expect(screen.getByText('End')).toBeOnTheScreen();
});

it('announces that the next page is loading', async () => {
  await render(<List />);

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});
