import { findButton } from '@dev/testing/buttons';
import { pickInstant } from '@dev/testing/date-time-picker';
import { createFakeServer } from '@dev/testing/fake-server';
import { buildEvent } from '@dev/testing/fixtures/explore';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderTab, type RenderedApp } from '@dev/testing/render-app';
import { screen } from '@testing-library/react-native';

async function openEditor(buttonName: string | RegExp = /Galungan/, event = buildEvent()) {
  const server = createFakeServer();
  server.reply('get', '/api/v1/events/all', buildPage([event]));
  server.reply('post', '/api/v1/events', event);
  server.reply('put', '/api/v1/events/{eventId}', event);
  const app = await renderTab('Content', { role: 'agent', server });
  await app.user.press(await findButton(/^Events/));
  await app.user.press(await findButton(buttonName));
  return app;
}

async function saveChanges({ user, server }: RenderedApp) {
  await user.press(await findButton('Save'));
  await screen.findByText('Saved');
  return server.getRequests('put', '/api/v1/events/{eventId}')[0]?.body;
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T20:00:00Z')));

it("creates an all-day event on today's date in Bali", async () => {
  const app = await openEditor('New event');
  await app.user.paste(screen.getByLabelText('Title, English'), 'Kite festival');
  await app.user.paste(screen.getByLabelText('Location name, English'), 'Sanur');

  await saveChanges(app);

  expect(app.server.getRequests('post', '/api/v1/events')[0]?.body).toMatchObject({
    startAt: '2027-01-10T16:00:00.000Z',
    endAt: '2027-01-11T16:00:00.000Z',
    location: null,
  });
});

it.each([
  ['2027-01-12T16:00:00.000Z', '2027-01-13T16:00:00.000Z'],
  ['2027-03-07T22:00:00.000Z', '2027-03-08T22:00:00.000Z'],
])('keeps the interval from %s to %s when it is not edited', async (startAt, endAt) => {
  const app = await openEditor(/Galungan/, buildEvent({ startAt, endAt }));

  expect(await saveChanges(app)).toMatchObject({ startAt, endAt });
});

it('refuses an end before the start at its field', async () => {
  const { user } = await openEditor('New event');
  await user.press(await findButton(/^End date/));
  pickInstant(new Date('2027-01-05T04:00:00Z'));

  await user.press(await findButton('Save'));

  expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
});

it('hides an event', async () => {
  const app = await openEditor();
  await app.user.press(screen.getByRole('switch', { name: /Visible to guests/ }));

  expect(await saveChanges(app)).toMatchObject({ isHidden: true });
});
