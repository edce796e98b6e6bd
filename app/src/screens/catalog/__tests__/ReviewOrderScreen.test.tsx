import { findButton, pressButton } from '@dev/testing/buttons';
import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { buildCatalogItem, seedCatalog } from '@dev/testing/fixtures/catalog';
import { seedStayRequests } from '@dev/testing/fixtures/service-requests';
import { renderScreen, type RenderedApp } from '@dev/testing/render-app';
import { advanceTime } from '@dev/testing/timers';
import { act, screen } from '@testing-library/react-native';

const CREATE_PATH = '/api/v1/service-requests';

async function reviewOrder(server = createFakeServer()) {
  const app = await renderScreen('Catalog', { category: 'food' }, { server });
  await pressButton('Add Nasi Goreng');
  await pressButton('Increase Nasi Goreng');
  await pressButton('Review order');
  return app;
}

async function sendOrder(expectedHeadline = 'Sent to the team') {
  await pressButton('Send request');
  await screen.findByRole('heading', { name: expectedHeadline });
}

function getSentBodies({ server }: RenderedApp) {
  return server.getRequests('post', CREATE_PATH).map(({ body }) => body);
}

describe('review', () => {
  it('sends the lines, the note and the total that the guest saw', async () => {
    const app = await reviewOrder();
    await app.user.paste(screen.getByLabelText('Note'), ' No chilli ');
    await sendOrder();
    expect(getSentBodies(app)).toMatchObject([
      {
        items: [{ itemId: 'nasi-goreng', qty: 2 }],
        note: 'No chilli',
        expectedTotalIdr: 90_000,
        preferredAt: null,
      },
    ]);
  });

  it('starts the next order without the sent note', async () => {
    const app = await reviewOrder();
    await app.user.paste(screen.getByLabelText('Note'), 'No chilli');
    await sendOrder();
    await pressButton('Back');
    await pressButton('Food & Drink');
    await pressButton('Add Nasi Goreng');
    await pressButton('Review order');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('empties the cart once the order is sent', async () => {
    await reviewOrder();
    await sendOrder();
    await pressButton('Back');

    await pressButton('Food & Drink');

    expect(await findButton('Add Nasi Goreng')).toBeOnTheScreen();
  });

  it('keeps the note when the guest goes back to the menu', async () => {
    const app = await reviewOrder();
    await app.user.paste(screen.getByLabelText('Note'), 'No chilli');
    await pressButton(/Add more/);
    await pressButton('Review order');
    expect(screen.getByDisplayValue('No chilli')).toBeOnTheScreen();
  });

  it('leaves out an item that has sold out', async () => {
    const { server } = await reviewOrder();
    seedCatalog(server, { items: [buildCatalogItem({ available: false })] });
    await server.emit('catalog:updated', { propertyId: PROPERTY_ID });
    expect(await screen.findByText('Sold out and left out: Nasi Goreng.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('says that an item is no longer offered', async () => {
    const { server } = await reviewOrder();

    seedCatalog(server, { items: [] });
    await server.emit('catalog:updated', { propertyId: PROPERTY_ID });

    expect(
      await screen.findByText('An item is no longer offered and was left out.'),
    ).toBeOnTheScreen();
  });

  it('asks for a description of a fault', async () => {
    await renderScreen('ReviewOrder', { category: 'maintenance' });
    await pressButton('Send request');
    expect(
      await screen.findByText('Write a note, add a photo or choose an item.'),
    ).toBeOnTheScreen();
  });

  it('sends a fault with only a photo', async () => {
    const app = await renderScreen('ReviewOrder', { category: 'maintenance' });
    await pressButton('Add a photo');
    await pressButton(/Take a photo/);
    await sendOrder();
    expect(getSentBodies(app)).toMatchObject([{ items: [], photoId: 'photo-1' }]);
  });

  it('keeps the photo of a fault across a restart', async () => {
    const firstRun = await renderScreen('ReviewOrder', { category: 'maintenance' });
    await pressButton('Add a photo');
    await pressButton(/Take a photo/);
    await act(async () => screen.unmount());

    const { server, device } = firstRun;
    const app = await renderScreen('ReviewOrder', { category: 'maintenance' }, { server, device });
    await sendOrder();
    expect(getSentBodies(app)).toMatchObject([{ photoId: 'photo-1' }]);
  });
});

describe('unsent order', () => {
  it.each(['offline', 'loginPage'] as const)(
    'waits while the network is %s, then is sent once',
    async (networkState) => {
      const app = await reviewOrder();
      await app.server.setNetwork(networkState);
      await sendOrder('Sending…');
      await app.server.setNetwork('online');
      await screen.findByRole('heading', { name: 'Sent to the team' });
      expect(getSentBodies(app)).toHaveLength(1);
    },
  );

  it('asks before it is sent after more than 30 minutes', async () => {
    const app = await reviewOrder();
    await app.server.setNetwork('offline');
    await sendOrder('Sending…');
    jest.setSystemTime(Date.now() + 31 * 60_000);
    await app.server.setNetwork('online');
    await screen.findByRole('heading', { name: 'Still want this?' });
    expect(getSentBodies(app)).toEqual([]);

    await pressButton('Send now');
    expect(await screen.findByRole('heading', { name: 'Sent to the team' })).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const app = await reviewOrder();
    await app.server.setNetwork('offline');
    await sendOrder('Sending…');
    await pressButton('Remove request');
    await pressButton('Yes, remove it');
    await screen.findByText('Request removed');
    await app.server.setNetwork('online');
    await advanceTime();
    expect(getSentBodies(app)).toEqual([]);
  });

  it('keeps its photo when it is changed after a refusal', async () => {
    const app = await renderScreen('ReviewOrder', { category: 'maintenance' });
    app.server.refuse('post', CREATE_PATH, { status: 409, code: 'sold_out', message: 'Sold out.' });
    await pressButton('Add a photo');
    await pressButton(/Take a photo/);
    await sendOrder('Not sent');

    await pressButton('Change order');
    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });

  async function sendRefusedOrder() {
    const app = await reviewOrder();
    const message = 'A price has changed.';
    app.server.refuse('post', CREATE_PATH, { status: 409, code: 'price_changed', message });
    await sendOrder('Not sent');
    return app;
  }

  it('shows the reason for a refusal', async () => {
    await sendRefusedOrder();

    expect(screen.getByText('A price has changed.')).toBeOnTheScreen();
  });

  it('is replaced by the changed order after a refusal', async () => {
    const { server } = await sendRefusedOrder();
    seedStayRequests(server);

    await pressButton('Change order');
    await sendOrder();
    await pressButton('Back');

    expect(screen.queryByText('Not sent')).toBeNull();
  });
});
