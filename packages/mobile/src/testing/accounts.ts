import type { User } from '@/domain/entitlement';

import { createJsonResponse, FREE_USER } from './billing';
import { loadTestDevice, type TestDevice, type TestDeviceOptions } from './device';

export const NEW_USER: User = { ...FREE_USER, freeDiagnosisUsed: false };

type RouteHandler = jest.Mock<Promise<Response>, [Request]>;
type AccountRoutes = ReturnType<typeof createAccountRoutes>;

export interface AccountDevice extends TestDevice {
  /** By method and path. Any other request fails as if the server were down. */
  routes: AccountRoutes;
}

export function createErrorResponse(status: number, code: string): Response {
  return createJsonResponse({ code, message: code }, status);
}

function createRouteHandler(body?: unknown): RouteHandler {
  return jest.fn(async (_request) =>
    body ? createJsonResponse(body) : new Response(null, { status: 204 }),
  );
}

function createAccountRoutes() {
  return {
    'POST /auth/code': createRouteHandler(),
    'POST /auth/verify': createRouteHandler({ token: 'token-1', user: NEW_USER }),
    'POST /auth/sign-out': createRouteHandler(),
    'GET /me': createRouteHandler(NEW_USER),
    'PATCH /me': createRouteHandler(FREE_USER),
    'DELETE /me': createRouteHandler(),
  };
}

export async function loadAccountDevice(options?: TestDeviceOptions): Promise<AccountDevice> {
  const routes = createAccountRoutes();
  const device = await loadTestDevice({
    fetch: async (request) => {
      const route = `${request.method} ${new URL(request.url).pathname}`;
      if (!(route in routes)) throw new TypeError('Network request failed');
      return routes[route as keyof AccountRoutes](request);
    },
    ...options,
  });
  return { ...device, routes };
}

export function signInOnDevice({ stores }: TestDevice): Promise<void> {
  return stores.account.getState().signIn({ email: NEW_USER.email, code: '123456' });
}

export function addSampleSession({ stores }: TestDevice): string {
  const fields = { equipmentType: 'elevator', kind: 'diagnose', title: 'Car stalls' } as const;
  return stores.logbook.getState().addSession(fields).id;
}
