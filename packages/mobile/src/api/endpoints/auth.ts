import { sendRequest, type ApiClient } from '../client';
import type { components } from '../generated/schema';

type Schemas = components['schemas'];

export async function requestCode({ http }: ApiClient, email: string): Promise<void> {
  await sendRequest((signal) => http.POST('/auth/code', { body: { email }, signal }));
}

export function verifyCode(
  { http }: ApiClient,
  body: Schemas['VerificationRequest'],
): Promise<Schemas['SignInResponse']> {
  return sendRequest((signal) => http.POST('/auth/verify', { body, signal }));
}

export async function revokeToken({ http }: ApiClient, token: string): Promise<void> {
  const headers = { Authorization: `Bearer ${token}` };
  await sendRequest((signal) => http.POST('/auth/sign-out', { headers, signal }));
}

export function fetchUser({ http }: ApiClient): Promise<Schemas['User']> {
  return sendRequest((signal) => http.GET('/me', { signal }));
}

export function updateUser(
  { http }: ApiClient,
  body: Schemas['UserUpdate'],
): Promise<Schemas['User']> {
  return sendRequest((signal) => http.PATCH('/me', { body, signal }));
}

export async function deleteUser({ http }: ApiClient): Promise<void> {
  await sendRequest((signal) => http.DELETE('/me', { signal }));
}
