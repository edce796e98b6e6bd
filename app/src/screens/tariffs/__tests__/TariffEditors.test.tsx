import { pressButton } from '@dev/testing/buttons';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '@dev/testing/fake-server';
import { buildServiceClosure, buildTariff } from '@dev/testing/fixtures/bookings';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderTab } from '@dev/testing/render-app';

const ZONE = {
  id: 'zone-1',
  name: 'Ubud',
  lat: -8.5069,
  lng: 115.2625,
  roadKm: 38,
  minDurationMinutes: 60,
  maxDurationMinutes: 90,
  carPriceIdr: 400_000,
  vanPriceIdr: null,
  active: true,
};

function renderContentTab() {
  const server = createFakeServer();
  server.reply('get', '/api/v1/transfer-zones', buildPage([ZONE]));
  server.reply('get', '/api/v1/service-closures', buildPage([buildServiceClosure(30)]));
  return renderTab('Content', { role: 'agent', server });
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

it('lists the new price after a tariff is saved', async () => {
  const { user, server } = await renderContentTab();
  await pressButtons(/^Tariffs/, 'Vehicle', /Scooter/);
  server.reply('put', '/api/v1/tariffs/{tariffId}', ({ body }) => {
    const tariff = buildTariff({ priceIdr: body.priceIdr });
    server.reply('get', '/api/v1/tariffs', buildPage([tariff]));
    return tariff;
  });

  await user.paste(screen.getByLabelText('Price a day'), 'Rp 85.000,-');
  await pressButtons('Save');

  expect(await screen.findByText('85,000 IDR a day')).toBeOnTheScreen();
});

it("groups the digits of a zone's saved price", async () => {
  await renderContentTab();

  await pressButtons(/^Tariffs/, /^Ubud/);

  expect(screen.getByLabelText('Car price')).toHaveDisplayValue('400,000');
});

it('saves a blank price as a quote on request', async () => {
  const { user, server } = await renderContentTab();
  server.reply('post', '/api/v1/tariffs', buildTariff());
  await pressButtons(/^Tariffs/, 'Vehicle', 'New tariff');

  await user.paste(screen.getByLabelText('Name, English'), 'Jeep');
  await pressButtons('Save');

  await waitFor(() =>
    expect(server.getRequests('post', '/api/v1/tariffs')[0]?.body).toMatchObject({
      type: 'vehicle',
      priceIdr: null,
      capacity: null,
    }),
  );
});

it('saves the van price of a zone and keeps its other values', async () => {
  const { user, server } = await renderContentTab();
  server.reply('put', '/api/v1/transfer-zones/{zoneId}', ZONE);
  await pressButtons(/^Tariffs/, /Ubud/);

  await user.paste(screen.getByLabelText('Van price'), '650.000');
  await pressButtons('Save');

  const { id, ...expected } = { ...ZONE, vanPriceIdr: 650_000 };
  await waitFor(() =>
    expect(server.getRequests('put', '/api/v1/transfer-zones/{zoneId}')[0]?.body).toEqual(expected),
  );
});

it('refuses a distance that is not a whole number', async () => {
  const { user } = await renderContentTab();
  await pressButtons(/^Tariffs/, /Ubud/);

  await user.paste(screen.getByLabelText(/^Road distance/), '3.8');
  await pressButtons('Save');

  expect(await screen.findByText('Enter a whole number')).toBeOnTheScreen();
});

it('switches a closure off', async () => {
  const { user, server } = await renderContentTab();
  const path = '/api/v1/service-closures/{closureId}';
  server.reply('put', path, buildServiceClosure(30));
  await pressButtons(/^Service closures/, /^Nyepi/);

  await user.press(screen.getByRole('switch', { name: /In force/ }));
  await pressButtons('Save');

  await waitFor(() =>
    expect(server.getRequests('put', path)[0]?.body).toMatchObject({ active: false }),
  );
});
