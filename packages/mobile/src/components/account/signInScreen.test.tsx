import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { useSignInRedirect } from '@/hooks/useSignInRedirect';
import {
  createErrorResponse,
  loadAccountDevice,
  NEW_USER,
  signInOnDevice,
  type AccountDevice,
} from '@/testing/accounts';
import { createWrapper } from '@/testing/render';

import SignInScreen from '../../../app/sign-in';

let device: AccountDevice;

function OpenerScreen() {
  useSignInRedirect();
  return <Text>Opener</Text>;
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitEmail(email = NEW_USER.email): void {
  act(() => router.push('/sign-in'));
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  pressButton('Email me a code');
}

async function submitCode(): Promise<void> {
  submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');
}

beforeEach(async () => {
  jest.useRealTimers();
  device = await loadAccountDevice();
  renderRouter(
    { index: OpenerScreen, 'sign-in': SignInScreen },
    { wrapper: createWrapper(device) },
  );
});

test('the sixth digit signs in and returns to the opening screen', async () => {
  await submitCode();

  expect(await screen.findByText('Opener')).toBeOnTheScreen();
  expect(device.stores.account.getState().user).toEqual(NEW_USER);
});

test('an incomplete email address is explained without a request', () => {
  submitEmail('mechanic@example');

  expect(screen.getByText(/Enter your full email address/)).toBeOnTheScreen();
  expect(device.routes['POST /auth/code']).not.toHaveBeenCalled();
});

test('a double tap requests one code', async () => {
  submitEmail();
  pressButton('Email me a code');

  await screen.findByLabelText('Sign-in code');
  expect(device.routes['POST /auth/code']).toHaveBeenCalledTimes(1);
});

test('a rate limit states the wait', async () => {
  const response = createErrorResponse(429, 'rate_limited');
  response.headers.set('Retry-After', '600');
  device.routes['POST /auth/code'].mockResolvedValue(response);

  submitEmail();

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
});

test('resend is available after the countdown', async () => {
  submitEmail();
  expect(await screen.findByRole('button', { name: 'Resend in 30 s' })).toBeDisabled();

  act(() => jest.advanceTimersByTime(30_000));
  pressButton('Resend code');

  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resend in 30 s' })).toBeDisabled();
});

test('a wrong code is cleared for the next attempt', async () => {
  device.routes['POST /auth/verify'].mockResolvedValue(createErrorResponse(400, 'invalid_code'));

  await submitCode();

  await screen.findByText(/That code isn’t right/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('after a connection failure, Sign in retries the same code', async () => {
  device.routes['POST /auth/verify'].mockRejectedValueOnce(new TypeError('Network request failed'));
  await submitCode();
  await screen.findByText(/can’t be reached/);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign in', disabled: false }));

  expect(await screen.findByText('Opener')).toBeOnTheScreen();
});

test('Change email keeps the typed address', async () => {
  submitEmail();
  await screen.findByLabelText('Sign-in code');

  pressButton('Change email');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(NEW_USER.email);
});

test('a refused token opens Sign-in with the email address filled in', async () => {
  await act(() => signInOnDevice(device));
  device.routes['GET /me'].mockResolvedValue(createErrorResponse(401, 'unauthorized'));

  await act(() => Promise.allSettled([device.stores.account.getState().refreshUser()]));

  expect(screen.getByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(NEW_USER.email);
});
