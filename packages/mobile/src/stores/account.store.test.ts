import { waitFor } from '@testing-library/react-native';

import { getEntitlement } from '@/domain/entitlement';
import {
  addSampleSession,
  createErrorResponse,
  loadAccountDevice,
  NEW_USER,
  signInOnDevice,
  type AccountDevice,
} from '@/testing/accounts';
import { createJsonResponse, FREE_USER, PRO_USER } from '@/testing/billing';

import { selectIsSignInExpired, type AccountState } from './account.store';

let device: AccountDevice;

const getAccount = (): AccountState => device.stores.account.getState();
const getSessionIds = (): string[] => [...device.stores.logbook.getState().sessions.keys()];

async function findStoredKeys(text: string): Promise<string[]> {
  await device.stores.storage.getState().flushWrites();
  const entries = [...device.keyValueStorage.items];
  return entries.filter((entry) => entry.join().includes(text)).map(([key]) => key);
}

async function restartDevice(options?: Parameters<typeof loadAccountDevice>[0]): Promise<void> {
  await device.stores.storage.getState().flushWrites();
  device = await loadAccountDevice({ keyValueStorage: device.keyValueStorage, ...options });
}

function respondToSignIn(token: string, user = NEW_USER): void {
  device.routes['POST /auth/verify'].mockResolvedValueOnce(createJsonResponse({ token, user }));
}

/** Starts `refreshUser`, and returns a function that delivers the response to its GET /me. */
function startSlowRefresh(): (response: Response) => Promise<unknown> {
  let resolveResponse: (response: Response) => void;
  device.routes['GET /me'].mockReturnValueOnce(
    new Promise((resolve) => (resolveResponse = resolve)),
  );
  const refresh = Promise.allSettled([getAccount().refreshUser()]);
  return (response) => {
    resolveResponse(response);
    return refresh;
  };
}

beforeEach(async () => {
  device = await loadAccountDevice();
});

describe('sign-in', () => {
  test('stores the token in secure storage only', async () => {
    await signInOnDevice(device);

    expect(await findStoredKeys('token-1')).toEqual([`secure/session-token.${NEW_USER.id}`]);
  });

  test('survives a restart without a connection', async () => {
    await signInOnDevice(device);

    await restartDevice({ fetch: () => Promise.reject(new TypeError('Network request failed')) });

    expect(getAccount()).toMatchObject({ user: NEW_USER, token: 'token-1' });
  });

  test('moves guest sessions into the account as pending', async () => {
    const sessionId = addSampleSession(device);

    await signInOnDevice(device);

    const { ownerId, sessions } = device.stores.logbook.getState();
    expect(ownerId).toBe(NEW_USER.id);
    expect(sessions.get(sessionId)).toMatchObject({ syncState: 'pending', isInLogbook: true });
  });

  test('an unreadable keychain keeps the logbook and requires a new sign-in', async () => {
    await signInOnDevice(device);
    const sessionId = addSampleSession(device);
    const getItem = () => Promise.reject(new Error('Keychain failure'));

    await restartDevice({
      services: { secureStorage: { ...device.services.secureStorage, getItem } },
    });

    expect(selectIsSignInExpired(getAccount())).toBe(true);
    expect(getSessionIds()).toEqual([sessionId]);
  });
});

describe('free diagnosis flag', () => {
  test('is copied to the account at sign-in', async () => {
    getAccount().markFreeDiagnosisUsed();

    await signInOnDevice(device);

    await waitFor(() => expect(getAccount().user?.freeDiagnosisUsed).toBe(true));
  });

  test('is adopted from the account and stays after sign-out', async () => {
    respondToSignIn('token-1', FREE_USER);
    await signInOnDevice(device);

    await getAccount().signOut();

    expect(getAccount().freeDiagnosisUsed).toBe(true);
  });

  test('is sent on reconnect when it was set offline', async () => {
    await signInOnDevice(device);
    device.stores.device.setState({ isOnline: false });
    getAccount().markFreeDiagnosisUsed();

    device.stores.device.setState({ isOnline: true });

    await waitFor(() => expect(getAccount().user?.freeDiagnosisUsed).toBe(true));
  });
});

describe('signed in', () => {
  let sessionId: string;

  beforeEach(async () => {
    await signInOnDevice(device);
    sessionId = addSampleSession(device);
  });

  test('a refused token is discarded, and the user and logbook stay', async () => {
    await startSlowRefresh()(createErrorResponse(401, 'unauthorized'));

    await restartDevice();

    expect(getAccount()).toMatchObject({ user: NEW_USER, token: null });
    expect(getSessionIds()).toEqual([sessionId]);
  });

  test('a late refusal of an earlier token keeps the current one', async () => {
    const deliverResponse = startSlowRefresh();
    respondToSignIn('token-2');
    await signInOnDevice(device);

    await deliverResponse(createErrorResponse(401, 'unauthorized'));

    expect(getAccount().token).toBe('token-2');
  });

  test('a slow GET /me does not undo a later purchase', async () => {
    const deliverResponse = startSlowRefresh();
    getAccount().setUser(PRO_USER);

    await deliverResponse(createJsonResponse(NEW_USER));

    expect(getAccount().user).toEqual(PRO_USER);
  });

  test('a slow GET /me does not undo a sign-out', async () => {
    const deliverResponse = startSlowRefresh();
    await getAccount().signOut();

    await deliverResponse(createJsonResponse(NEW_USER));

    expect(getAccount().user).toBeNull();
  });

  test('HTTP 402 overrides a cached Pro state', () => {
    getAccount().setUser(PRO_USER);

    getAccount().markPaymentRequired();

    expect(getEntitlement(getAccount(), new Date())).toBe('none');
  });

  test('sign-out revokes the token and removes it from the device', async () => {
    await getAccount().signOut();

    expect(await findStoredKeys('token-1')).toEqual([]);
    const [request] = device.routes['POST /auth/sign-out'].mock.lastCall ?? [];
    expect(request?.headers.get('Authorization')).toBe('Bearer token-1');
  });

  test('another account does not see sessions left pending at sign-out', async () => {
    await getAccount().signOut();
    respondToSignIn('token-2', { ...NEW_USER, id: 'user-2' });

    await signInOnDevice(device);

    expect(getSessionIds()).toEqual([]);
  });

  test('sessions left pending at sign-out return with their account', async () => {
    await getAccount().signOut();

    await signInOnDevice(device);

    expect(getSessionIds()).toEqual([sessionId]);
  });

  test('account deletion leaves nothing of the account on the device', async () => {
    await getAccount().deleteAccount();

    expect(await findStoredKeys(NEW_USER.id)).toEqual([]);
  });

  test('a failed account deletion keeps the account and its logbook', async () => {
    device.routes['DELETE /me'].mockResolvedValue(createErrorResponse(503, 'service_unavailable'));

    await expect(getAccount().deleteAccount()).rejects.toThrow('service_unavailable');

    expect(getAccount().token).toBe('token-1');
    expect(getSessionIds()).toEqual([sessionId]);
  });
});
