import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

import { unwrapData, type Schemas } from './api';
import type { TestProperty } from './properties';
import { createUser, type TestUser } from './users';

export interface TestGuest extends TestUser {
  stay: Schemas['StayReply'];
}

/** The WITA date that is `dayOffset` days from today, as "2027-01-09". */
export function getPlainDate(dayOffset: number): string {
  return formatInTimeZone(addDays(new Date(), dayOffset), 'Asia/Makassar', 'yyyy-MM-dd');
}

/** Creates an active stay that nobody has joined. */
export function createStay(
  property: TestProperty,
  overrides: Partial<Schemas['StayInput']> = {},
): Promise<Schemas['StayReply']> {
  return unwrapData(
    property.manager.api.POST('/api/v1/properties/{propertyId}/stays', {
      params: { path: { propertyId: property.id } },
      body: {
        room: '21',
        guestName: 'Sofia Marchetti',
        checkIn: getPlainDate(-1),
        checkOut: getPlainDate(4),
        confirmOverlap: true,
        ...overrides,
      },
    }),
  );
}

/** Creates a user who has joined a new active stay. */
export async function createGuest(
  property: TestProperty,
  overrides: Partial<Schemas['StayInput']> = {},
): Promise<TestGuest> {
  const stay = await createStay(property, overrides);
  const user = await createUser(stay.guestName);
  await unwrapData(user.api.POST('/api/v1/stays/join', { body: { code: stay.code } }));
  return { ...user, stay };
}

export function createCatalogItem(
  property: TestProperty,
  overrides: Partial<Schemas['CatalogItemInput']> = {},
): Promise<Schemas['CatalogItemReply']> {
  return unwrapData(
    property.manager.api.POST('/api/v1/properties/{propertyId}/catalog-items', {
      params: { path: { propertyId: property.id } },
      body: {
        category: 'food',
        name: { en: 'Nasi Goreng', id: 'Nasi Goreng' },
        priceIdr: 45_000,
        ...overrides,
      },
    }),
  );
}

/** By default, a cleaning request with a note and no items. */
export function createRequest(
  guest: TestGuest,
  overrides: Partial<Schemas['ServiceRequestInput']> = {},
): Promise<Schemas['ServiceRequestReply']> {
  return unwrapData(
    guest.api.POST('/api/v1/service-requests', {
      body: {
        clientId: randomUUID(),
        stayId: guest.stay.id,
        category: 'cleaning',
        note: 'Please change the sheets',
        ...overrides,
      },
    }),
  );
}

export function transitionRequest(
  user: TestUser,
  requestId: string,
  status: Schemas['RequestStatus'],
): Promise<Schemas['ServiceRequestReply']> {
  return unwrapData(
    user.api.POST('/api/v1/service-requests/{requestId}/transitions', {
      params: { path: { requestId } },
      body: { status },
    }),
  );
}
