import accounts from '../../server/dev/accounts.json';
import { createApi, unwrapData } from './api';

/** Signs each demo account in once for all workers, since sign-in is rate limited. */
export default async function signInDemoAccounts(): Promise<void> {
  for (const { role, email, password } of accounts) {
    const body = { email, password };
    const { token } = await unwrapData(createApi().POST('/api/v1/auth/sign-in', { body }));
    process.env[`E2E_TOKEN_${role}`] ??= token;
  }
}
