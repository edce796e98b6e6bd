import { randomUUID } from 'node:crypto';

import { createApi, unwrapData, type Api } from './api';
import { getEnvironmentValue } from './environment';

export type DemoRole = 'guest' | 'staff' | 'manager' | 'agent';

export interface TestUser {
  token: string;
  /** The HTTP API, signed in as this user. */
  api: Api;
}

export const TEST_PASSWORD = 'e2e-password';

/** All tests share the demo accounts: never sign one out, delete it or change its settings. */
export function getDemoUser(role: DemoRole): TestUser {
  const token = getEnvironmentValue(`E2E_TOKEN_${role}`);
  return { token, api: createApi(token) };
}

export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser(name = 'Sofia Marchetti'): Promise<TestUser & { email: string }> {
  const email = createEmail();
  const body = { name, email, password: TEST_PASSWORD };
  const { token } = await unwrapData(createApi().POST('/api/v1/auth/sign-up', { body }));
  return { token, email, api: createApi(token) };
}
