import { Link, Stack } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { loadTestDevice } from '@/testing/device';
import { createWrapper } from '@/testing/render';

import { ErrorBoundary } from './ErrorBoundary';

const renderError = new Error('Render failed');

async function renderApp(initialUrl: string) {
  const device = await loadTestDevice();
  renderRouter(
    {
      _layout: () => (
        <ErrorBoundary>
          <Stack />
        </ErrorBoundary>
      ),
      index: () => <Link href="/failing">Console link</Link>,
      failing: () => {
        throw renderError;
      },
    },
    { initialUrl, wrapper: createWrapper(device) },
  );
  return device;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('reports a render error once', async () => {
  const { services } = await renderApp('/');

  fireEvent.press(screen.getByText('Console link'));

  expect(jest.mocked(services.errorReporter.reportError).mock.calls).toEqual([[renderError]]);
});

test('returns to the Console from a screen that was navigated to', async () => {
  await renderApp('/');
  fireEvent.press(screen.getByText('Console link'));

  fireEvent.press(screen.getByRole('button', { name: 'Back to the Console' }));

  expect(screen.getByText('Console link')).toBeOnTheScreen();
});

test('returns to the Console from a screen that a link launched', async () => {
  await renderApp('/failing');

  fireEvent.press(screen.getByRole('button', { name: 'Back to the Console' }));

  expect(screen.getByText('Console link')).toBeOnTheScreen();
});
