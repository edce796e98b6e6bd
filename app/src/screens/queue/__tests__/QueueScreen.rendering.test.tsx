import { createFakeServer } from '@dev/testing/fake-server';
import { seedQueue } from '@dev/testing/fixtures/queue';
import { buildAcceptedRequest } from '@dev/testing/fixtures/service-requests';
import { renderApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { screen } from '@testing-library/react-native';

const mockRenderedRooms: string[] = [];

// Every render of a card renders its summary, so a Profiler around that counts the card's renders.
jest.mock('@/components/queue/QueueCardSummary', () => {
  const { Profiler } = jest.requireActual('react');
  const { QueueCardSummary } = jest.requireActual('@/components/queue/QueueCardSummary');
  return {
    QueueCardSummary: (props: { room: string }) => (
      <Profiler id={props.room} onRender={(room: string) => mockRenderedRooms.push(room)}>
        <QueueCardSummary {...props} />
      </Profiler>
    ),
  };
});

it('renders one row of 500 again for one event', async () => {
  const requests = Array.from({ length: 500 }, (_, index) =>
    buildAcceptedRequest({ id: `request-${index}`, room: String(index) }),
  );
  const server = createFakeServer();
  seedQueue(server, requests);
  await renderApp({ role: 'staff', server });
  await screen.findByText('Room 10');
  // FlashList fills its draw distance over the following frames.
  await advanceTime(1000);
  mockRenderedRooms.length = 0;

  await server.emit('request:updated', { ...requests[3]!, version: 3, assigneeName: 'Kadek' });

  await screen.findByText('Kadek');
  expect(mockRenderedRooms).toEqual(['3']);
});
