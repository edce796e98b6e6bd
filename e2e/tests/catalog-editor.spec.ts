import { expect, navigateTo, test } from '../support/fixtures';
import { createProperty } from '../support/properties';
import { createCatalogItem, createGuest } from '../support/stays';

test('an item priced "45.000" reaches the guest as 45,000 IDR', async ({ openApp }) => {
  const property = await createProperty();
  const guestPage = await openApp(await createGuest(property));
  await navigateTo(guestPage, 'Catalog', { category: 'food' });
  const page = await openApp(property.manager);
  await navigateTo(page, 'CatalogEditor');

  await page.getByRole('button', { name: 'Add my own item' }).click();
  await page.getByRole('textbox', { name: 'Name, English' }).fill('Black rice pudding');
  await page.getByRole('textbox', { name: 'Price' }).fill('45.000');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Black rice pudding/ })).toBeVisible();
  await expect(guestPage.getByText('45,000 IDR')).toBeVisible();
});

test('the starter catalogue can be added and reordered', async ({ openApp }) => {
  const page = await openApp((await createProperty()).manager);
  await navigateTo(page, 'CatalogEditor');

  await page.getByRole('button', { name: 'Add the starter catalogue' }).click();
  await page.getByRole('button', { name: 'Change order' }).click();
  await page.getByRole('button', { name: 'Move Sate Lilit up' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Change order' }).click();

  await expect(page.getByRole('button', { name: 'Move Sate Lilit up' })).toBeDisabled();
});

test("a hidden item leaves the guest's open menu", async ({ openApp }) => {
  const property = await createProperty();
  await createCatalogItem(property);
  const guestPage = await openApp(await createGuest(property));
  await navigateTo(guestPage, 'Catalog', { category: 'food' });
  await expect(guestPage.getByText('Nasi Goreng')).toBeVisible();
  const page = await openApp(property.manager);
  await navigateTo(page, 'CatalogEditor');

  await page.getByRole('button', { name: /Nasi Goreng/ }).click();
  await page.getByRole('switch', { name: 'Hidden' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(guestPage.getByText('Nasi Goreng')).toBeHidden();
});

test('service hours across midnight are saved in WITA', async ({ openApp }) => {
  const property = await createProperty();
  await createCatalogItem(property);
  const page = await openApp(property.manager);
  await navigateTo(page, 'CatalogEditor');

  await page.getByRole('button', { name: /Service hours/ }).click();
  await page.getByRole('switch', { name: 'Set opening hours' }).click();
  await page.getByRole('button', { name: /^Closes/ }).click();
  await page.getByTestId('date-time-picker').fill('02:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('07:00 to 02:00 WITA')).toBeVisible();
});
