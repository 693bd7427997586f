import { act, fireEvent, screen } from '@testing-library/react-native';

import { addSampleSession, createErrorResponse } from '@/testing/accounts';
import { renderOnDevice } from '@/testing/render';
import { loadSyncDevice, type SyncDevice } from '@/testing/sync';

import { SyncIndicator } from './SyncIndicator';
import { SyncNotice } from './SyncNotice';

const mockNavigate = jest.fn();
jest.mock('expo-router', () => ({ useRouter: () => ({ navigate: mockNavigate }) }));

let device: SyncDevice;

function renderSyncState(): void {
  renderOnDevice(
    <>
      <SyncIndicator />
      <SyncNotice />
    </>,
    device,
  );
}

function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(async () => {
  mockNavigate.mockClear();
  device = await loadSyncDevice();
});

test('pressing the pending count syncs', async () => {
  addSampleSession(device);
  addSampleSession(device);
  renderSyncState();

  await pressButton('2 pending');

  expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
});

test('offline shows how many changes wait', () => {
  addSampleSession(device);
  device.stores.device.setState({ isOnline: false });
  renderSyncState();

  expect(screen.getByRole('button', { name: 'Offline, 1 pending' })).toBeOnTheScreen();
});

test('a failure gives its reason until a retry succeeds', async () => {
  device.server.getPage.mockResolvedValueOnce(createErrorResponse(503, 'service_unavailable'));
  await device.syncNow();
  renderSyncState();
  expect(screen.getByText(/unavailable right now.*kept on this phone/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  expect(screen.queryByText(/unavailable/)).toBeNull();
});

test('a rejected session is named', async () => {
  addSampleSession(device);
  device.server.putSession.mockResolvedValue(createErrorResponse(413, 'payload_too_large'));
  await device.syncNow();
  renderSyncState();

  expect(screen.getByRole('button', { name: 'Sync failed, 1 pending' })).toBeOnTheScreen();
  expect(screen.getByText(/“Car stalls” is too large to sync/)).toBeOnTheScreen();
});

test.each([
  ['a signed-out user', { user: null, token: null }, 'Sign in to sync'],
  ['a refused token', { token: null }, 'Sign in again'],
])('%s is offered sign-in', async (_name, accountState, buttonName) => {
  device.stores.account.setState(accountState);
  renderSyncState();

  await pressButton(buttonName);

  expect(mockNavigate).toHaveBeenCalledWith('/sign-in');
});
