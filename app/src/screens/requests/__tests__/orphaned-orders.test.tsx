import { findButton } from '@dev/testing/buttons';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { buildGuestStay, seedGuestStays, STAY_ID } from '@dev/testing/fixtures/stays';
import { renderTab } from '@dev/testing/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/cache/query-client';
import { guestStaysQuery, type GuestStay } from '@/services/queries/stays';

async function orderAndLoseStay(remainingStays: GuestStay[]) {
  const { user, server } = await renderTab('Requests');
  server.refuse('post', '/api/v1/service-requests', {
    status: 404,
    code: 'not_found',
    message: 'We could not find this.',
  });
  await user.press(await findButton('Fresh towels'));
  await screen.findByRole('heading', { name: 'Not sent yet' });

  seedGuestStays(server, remainingStays);
  await server.emit('stay:updated', { stayId: STAY_ID, propertyId: PROPERTY_ID });
  await waitFor(() =>
    expect(queryClient.getQueryData(guestStaysQuery.queryKey)).toEqual(remainingStays),
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  return user;
}

describe('an unsent order of a stay that the guest was removed from', () => {
  it('is listed under another stay', async () => {
    await orderAndLoseStay([buildGuestStay({ id: 'stay-2' })]);
    expect(await findButton(/1 × Fresh towels/)).toBeOnTheScreen();
  });

  it.each([
    ['with another stay', [buildGuestStay({ id: 'stay-2' })]],
    ['without a stay', []],
  ])('is shown on Home %s', async (_description, remainingStays) => {
    const user = await orderAndLoseStay(remainingStays);
    await user.press(screen.getByRole('tab', { name: 'Home' }));
    expect(await findButton(/1 × Fresh towels/)).toHaveTextContent(/Not sent/);
  });

  it('opens with its reason when no stay is left', async () => {
    const user = await orderAndLoseStay([]);
    await user.press(await findButton(/1 × Fresh towels/));
    expect(await screen.findByText(/no longer part of this stay/)).toBeOnTheScreen();
  });
});
