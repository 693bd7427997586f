import type { Middleware } from 'openapi-fetch';

const HTTP_UNAUTHORIZED = 401;
const HTTP_PAYMENT_REQUIRED = 402;

interface Credentials {
  installationId: string;
  token: string | null;
}

interface RefusalListeners {
  onTokenRefused(): void;
  onPaymentRequired(): void;
}

/** Adds the credentials to every request, and reports when the server refuses the current ones. */
export function createAuthMiddleware(
  getCredentials: () => Credentials,
  { onTokenRefused, onPaymentRequired }: RefusalListeners,
): Middleware {
  return {
    onRequest: ({ request }) => {
      const { installationId, token } = getCredentials();
      request.headers.set('X-Installation-Id', installationId);
      if (token && !request.headers.has('Authorization')) {
        request.headers.set('Authorization', `Bearer ${token}`);
      }
    },
    onResponse: ({ request, response }) => {
      // A late response to an earlier token says nothing about the current one.
      const { token } = getCredentials();
      const hasCurrentToken = request.headers.get('Authorization') === `Bearer ${token}`;
      if (response.status === HTTP_UNAUTHORIZED && hasCurrentToken) onTokenRefused();
      if (response.status === HTTP_PAYMENT_REQUIRED) onPaymentRequired();
    },
  };
}
