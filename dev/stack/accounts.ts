import { randomUUID } from 'node:crypto';

import type { components } from '@/api/generated/schema';

import type { Backend } from './backend';
import { requestJson } from './http';

type SignInResponse = components['schemas']['SignInResponse'];

export interface Account extends SignInResponse {
  email: string;
  /** Authorization and X-Installation-Id, for requests as this account. */
  headers: Record<string, string>;
}

export function createUniqueEmail(): string {
  return `mechanic-${randomUUID().slice(0, 8)}@example.com`;
}

/** The code in the last message that the SMTP sink received for `email`. */
export async function readSignInCode(backend: Backend, email: string): Promise<string> {
  const url = `${backend.inboxUrl}/messages/latest?${new URLSearchParams({ email })}`;
  return (await requestJson<{ code: string }>('GET', url)).code;
}

/** Signs in through the API as a new installation. An unknown `email` creates the account. */
export async function signInThroughApi(
  backend: Backend,
  email = createUniqueEmail(),
): Promise<Account> {
  const headers = { 'X-Installation-Id': randomUUID() };
  await requestJson('POST', `${backend.apiUrl}/auth/code`, { headers, body: { email } });
  const { token, user } = await requestJson<SignInResponse>(
    'POST',
    `${backend.apiUrl}/auth/verify`,
    { headers, body: { email, code: await readSignInCode(backend, email) } },
  );
  return { email, token, user, headers: { ...headers, Authorization: `Bearer ${token}` } };
}

/** Creates an account with a purchase that the fake verifier accepts. */
export async function createProAccount(backend: Backend, email?: string): Promise<Account> {
  const account = await signInThroughApi(backend, email);
  const user = await requestJson<Account['user']>('POST', `${backend.apiUrl}/billing/purchases`, {
    headers: account.headers,
    body: { store: 'apple', purchaseToken: `fake:${account.user.id}` },
  });
  return { ...account, user };
}
