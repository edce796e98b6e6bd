import { listSentMessages } from '../support/api';
import { expect, navigateTo, test } from '../support/fixtures';
import { createProperty, createStaffMember } from '../support/properties';

const LESSON_PATH = 'server/dev/demo/media/serving-an-order.mp4';

test('acceptance 11: audit scores 80, 90 and 60 show 77 in amber', async ({ openApp }) => {
  const property = await createProperty('Villa Sandat');
  const page = await openApp('agent');
  await navigateTo(page, 'Partner', { propertyId: property.id });
  await page.getByRole('button', { name: /^New audit/ }).click();

  await page.getByRole('textbox', { name: 'Cleanliness' }).fill('80');
  await page.getByRole('textbox', { name: 'Guest courtesy' }).fill('90');
  await page.getByRole('textbox', { name: 'Response time' }).fill('60');
  await page.getByRole('button', { name: 'Submit audit' }).click();

  const ring = page.getByRole('img', { name: '77 of 100, Fair' });
  await expect(ring.getByText('77')).toHaveCSS('color', 'rgb(161, 78, 6)');
  await expect
    .poll(async () => JSON.stringify(await listSentMessages('emails')))
    .toMatch(/Villa Sandat: audit of.*Score: 77 of 100 \(Fair\)/);
});

test('a lesson that an agent uploads plays to its end for staff', async ({ openApp }) => {
  const agentPage = await openApp('agent');
  await navigateTo(agentPage, 'EditModule', {});
  await agentPage.getByRole('radio', { name: 'Video' }).click();
  await agentPage.getByRole('textbox', { name: 'Title, English' }).fill('At the door');
  await agentPage.getByRole('button', { name: /^Criterion/ }).click();
  await agentPage.getByRole('radio', { name: 'Guest courtesy' }).click();
  const fileChooser = agentPage.waitForEvent('filechooser');
  await agentPage.getByRole('button', { name: 'Choose a video' }).click();
  await (await fileChooser).setFiles(LESSON_PATH);
  await expect(agentPage.getByText('Video uploaded')).toBeVisible();
  await agentPage.getByRole('switch', { name: 'Published' }).click();
  await agentPage.getByRole('button', { name: 'Save' }).click();
  await expect(agentPage.getByRole('button', { name: 'Save' })).toBeHidden();

  const staffPage = await openApp(await createStaffMember(await createProperty()));
  await navigateTo(staffPage, 'Learn');
  await staffPage.getByRole('button', { name: /^At the door/ }).click();
  await staffPage.locator('video[src]').evaluate((video: HTMLVideoElement) => {
    video.playbackRate = 16;
    return video.play();
  });

  await expect(staffPage.getByText(/^Completed on/)).toBeVisible();
});

test('a manager asks for a consultation and an agent schedules it', async ({ openApp }) => {
  const property = await createProperty('Villa Jepun');
  const managerPage = await openApp(property.manager);
  await navigateTo(managerPage, 'Manage');
  await managerPage.getByRole('button', { name: /^Consultations/ }).click();
  await managerPage.getByRole('button', { name: 'Book a consultation' }).click();
  await managerPage.getByRole('textbox', { name: 'Topic' }).fill('Breakfast service');
  await managerPage.getByRole('button', { name: /^Preferred time/ }).click();
  await managerPage.getByTestId('date-time-picker').fill('2099-02-12T10:00');
  await managerPage.getByRole('button', { name: 'Done' }).click();
  await managerPage.getByRole('button', { name: 'Send request' }).click();
  await expect(managerPage.getByText('Requested', { exact: true })).toBeVisible();

  const agentPage = await openApp('agent');
  await navigateTo(agentPage, 'Consultations', {});
  const scheduleButton = agentPage.getByRole('button', { name: 'Schedule', exact: true });
  await scheduleButton.first().click();
  await agentPage.getByRole('textbox', { name: 'Note for the property' }).fill('I will call you.');
  await scheduleButton.click();

  await managerPage
    .getByLabel('System notifications')
    .getByRole('button', { name: /Consultation scheduled/ })
    .click();
  await expect(managerPage.getByText('I will call you.').first()).toBeVisible();
});
