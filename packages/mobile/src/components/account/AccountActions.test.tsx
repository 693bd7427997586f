import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addSampleSession,
  createErrorResponse,
  loadAccountDevice,
  NEW_USER,
  signInOnDevice,
  type AccountDevice,
} from '@/testing/accounts';
import { renderOnDevice } from '@/testing/render';

import { AccountActions } from './AccountActions';

let device: AccountDevice;
const requestConfirmation = jest.fn();

async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(async () => {
  requestConfirmation.mockReset().mockResolvedValue(true);
  device = await loadAccountDevice({ services: { confirmDialog: { requestConfirmation } } });
  await signInOnDevice(device);
  renderOnDevice(<AccountActions />, device);
});

test('sign-out asks nothing when no change is pending', async () => {
  await pressButton('Sign out');

  expect(requestConfirmation).not.toHaveBeenCalled();
  expect(device.stores.account.getState().user).toBeNull();
});

test('declining the warning about pending changes keeps the user signed in', async () => {
  addSampleSession(device);
  requestConfirmation.mockResolvedValue(false);

  await pressButton('Sign out');

  expect(requestConfirmation.mock.lastCall[0].message).toContain('1 session');
  expect(device.stores.account.getState().user).toEqual(NEW_USER);
});

test('declining the deletion sends no request', async () => {
  requestConfirmation.mockResolvedValue(false);

  await pressButton('Delete account');

  expect(device.routes['DELETE /me']).not.toHaveBeenCalled();
});

test('a double tap deletes once', async () => {
  await act(async () => {
    const button = screen.getByRole('button', { name: 'Delete account' });
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(device.routes['DELETE /me']).toHaveBeenCalledTimes(1);
});

test('deletion removes the unsent drafts of the account’s sessions', async () => {
  device.stores.drafts.getState().updateSessionDraft(addSampleSession(device), { question: 'Why' });

  await pressButton('Delete account');

  expect(device.stores.drafts.getState().sessionDrafts).toEqual({});
});

test('a failed deletion is shown', async () => {
  device.routes['DELETE /me'].mockResolvedValue(createErrorResponse(503, 'service_unavailable'));

  await pressButton('Delete account');

  expect(screen.getByText(/The deletion didn’t go through/)).toBeOnTheScreen();
});

test('deletion is disabled offline', () => {
  act(() => device.stores.device.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
});
