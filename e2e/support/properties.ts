import { createApi, unwrapData } from './api';
import { createEmail, getDemoUser, TEST_PASSWORD, type TestUser } from './users';

export interface TestProperty {
  id: string;
  manager: TestUser;
}

async function inviteUser(
  inviter: TestUser,
  propertyId: string,
  role: 'staff' | 'manager',
  name: string,
): Promise<TestUser> {
  const invitation = await unwrapData(
    inviter.api.POST('/api/v1/invitations', { body: { email: createEmail(), role, propertyId } }),
  );
  const body = { token: invitation.token, name, password: TEST_PASSWORD };
  const { token } = await unwrapData(createApi().POST('/api/v1/invitations/sign-up', { body }));
  return { token, api: createApi(token) };
}

/** Creates an empty property with a manager, so that no other test changes what it shows. */
export async function createProperty(name = 'Villa Cempaka'): Promise<TestProperty> {
  const agent = getDemoUser('agent');
  const { id } = await unwrapData(
    agent.api.POST('/api/v1/partners', {
      body: { name, type: 'villa', area: 'Ubud', location: { lat: -8.5069, lng: 115.2625 } },
    }),
  );
  return { id, manager: await inviteUser(agent, id, 'manager', 'Made Sari') };
}

export function createStaffMember(property: TestProperty, name = 'Ketut'): Promise<TestUser> {
  return inviteUser(property.manager, property.id, 'staff', name);
}

export async function setSlaMinutes(property: TestProperty, slaMinutes: number): Promise<void> {
  const { api } = property.manager;
  const path = '/api/v1/properties/{propertyId}/settings';
  const params = { path: { propertyId: property.id } };
  const { name, phone, address, wifiName, wifiPassword, houseNotes } = await unwrapData(
    api.GET(path, { params }),
  );
  const body = { name, phone, address, wifiName, wifiPassword, houseNotes, slaMinutes };
  await unwrapData(api.PUT(path, { params, body: { ...body, photoId: null } }));
}

/** The property that the demo guest, staff member and manager open. */
export async function getDemoProperty(): Promise<TestProperty> {
  const manager = getDemoUser('manager');
  const { memberships } = await unwrapData(manager.api.GET('/api/v1/me'));
  return { id: memberships[0]!.propertyId, manager };
}
