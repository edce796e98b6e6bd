import type { Page } from '@playwright/test';

import { unwrapData } from './api';
import { pressButton } from './locators';
import { createProperty, type TestProperty } from './properties';
import { createGuest, createRequest, transitionRequest, type TestGuest } from './stays';

/** Creates a property with the starter catalogue, and a guest who is staying there. */
export async function createGuestWithCatalog(): Promise<TestGuest & { property: TestProperty }> {
  const property = await createProperty();
  const params = { path: { propertyId: property.id } };
  await unwrapData(
    property.manager.api.POST('/api/v1/properties/{propertyId}/catalog/starter', { params }),
  );
  return { ...(await createGuest(property)), property };
}

export async function createCompletedRequest(
  property: TestProperty,
  guest: TestGuest,
): Promise<string> {
  const { id } = await createRequest(guest);
  await transitionRequest(property.manager, id, 'accepted');
  await transitionRequest(property.manager, id, 'completed');
  return id;
}

export async function listRequests(guest: TestGuest) {
  const params = { path: { stayId: guest.stay.id } };
  return (await unwrapData(guest.api.GET('/api/v1/stays/{stayId}/service-requests', { params })))
    .items;
}

export async function submitStayCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Stay code' }).fill(code);
  await pressButton(page, 'Find my stay');
}

/** From the food catalogue, puts 2 × 45,000 in the cart and opens Review. */
export async function reviewNasiGoreng(page: Page): Promise<void> {
  await pressButton(page, 'Add Nasi Goreng');
  await pressButton(page, 'Increase Nasi Goreng');
  await pressButton(page, 'Review order');
}
