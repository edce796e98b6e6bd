import { createFakeServer } from '@dev/testing/fake-server';
import { PROPERTY_ID } from '@dev/testing/fixtures/accounts';
import { buildModule } from '@dev/testing/fixtures/compliance';
import { buildPage } from '@dev/testing/fixtures/pages';
import { renderScreen, renderTab } from '@dev/testing/render-app';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const MODULES_PATH = '/api/v1/training-modules';
const MODULE_PATH = '/api/v1/training-modules/{moduleId}';
const COMPLETION_PATH = '/api/v1/training-modules/{moduleId}/completion';
const LESSON = {
  kind: 'video' as const,
  videoId: 'video-1',
  url: '/api/v1/training-modules/1/video',
};

async function renderModule(overrides: Parameters<typeof buildModule>[0]) {
  const server = createFakeServer();
  server.reply('get', MODULES_PATH, buildPage([buildModule(overrides)]));
  server.reply('put', COMPLETION_PATH, buildModule());
  return renderScreen('TrainingModule', { moduleId: 'module-1' }, { role: 'staff', server });
}

describe('Learning', () => {
  it('shows a guide as completed after it is marked', async () => {
    const { user, server } = await renderTab('Learn', { role: 'staff' });
    await user.press(await screen.findByText('0 of 1 completed'));
    const completed = buildModule({ completedAt: '2027-01-08T02:00:00Z' });
    server.reply('put', COMPLETION_PATH, completed);
    server.reply('get', MODULES_PATH, buildPage([completed]));

    await user.press(await screen.findByRole('button', { name: 'Mark as completed' }));

    expect(await screen.findByText('Completed on 8 Jan 2027')).toBeOnTheScreen();
  });

  it('shows HTML in a guide as text', async () => {
    await renderModule({ body: { en: '<b>Exits</b>', id: '' } });

    expect(await screen.findByText('<b>Exits</b>')).toBeOnTheScreen();
  });

  it('opens an https link', async () => {
    const { user, device } = await renderModule({
      body: { en: '[Checklist](https://example.com/list)', id: '' },
    });

    await user.press(await screen.findByText('Checklist'));

    expect(device.links.openUrl).toHaveBeenCalledWith('https://example.com/list');
  });

  it.each(['http://example.com', 'tel:112'])('leaves the link %s as text', async (url) => {
    await renderModule({ body: { en: `[Call](${url})`, id: '' } });

    expect(await screen.findByText(`[Call](${url})`)).toBeOnTheScreen();
  });

  it('completes a lesson when its video ends', async () => {
    const { server } = await renderModule(LESSON);

    fireEvent(await screen.findByTestId('video-player'), 'end');

    await waitFor(() => expect(server.getRequests('put', COMPLETION_PATH)).toHaveLength(1));
  });

  it('offers Retry when a video fails', async () => {
    await renderModule(LESSON);

    fireEvent(await screen.findByTestId('video-player'), 'error');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("shows a manager each person's progress", async () => {
    const server = createFakeServer();
    const member = { userId: 'staff-1', name: 'Wayan', role: 'staff' as const };
    server.reply(
      'get',
      '/api/v1/properties/{propertyId}/training-progress',
      buildPage([{ ...member, completedModuleIds: ['module-1'] }]),
    );
    const params = { propertyId: PROPERTY_ID };
    const { user } = await renderScreen('Training', params, { role: 'manager', server });

    await user.press(await screen.findByRole('tab', { name: 'Team' }));

    expect(await screen.findByText('1 of 1 completed')).toBeOnTheScreen();
  });
});

describe('Module editor', () => {
  async function chooseVideo(sizeBytes: number) {
    const app = await renderScreen('ManageTraining', undefined, { role: 'agent' });
    jest.mocked(app.device.videos.pickVideo).mockResolvedValue({ uri: 'file:///a.mp4', sizeBytes });
    await app.user.press(await screen.findByText('Be ready for an emergency'));
    await app.user.press(await screen.findByRole('radio', { name: 'Video' }));
    await app.user.press(screen.getByRole('button', { name: 'Choose a video' }));
    return app;
  }

  it('refuses a video over the limit before it uploads', async () => {
    const { device } = await chooseVideo(250 * 1024 * 1024);

    expect(await screen.findByText('This video is 250 MB. The limit is 200 MB.')).toBeOnTheScreen();
    expect(device.videos.uploadVideo).not.toHaveBeenCalled();
  });

  it('saves the module with its uploaded video', async () => {
    const { user, server } = await chooseVideo(1024);
    server.reply('put', MODULE_PATH, buildModule());
    await screen.findByText('Video uploaded');

    await user.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() =>
      expect(server.getRequests('put', MODULE_PATH)[0]?.body).toMatchObject({ videoId: 'video-1' }),
    );
  });
});
