import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { DISCLAIMER } from '@/domain/labels';
import type { Settings } from '@/stores/settings.store';
import { loadTestDevice } from '@/testing/device';
import { createWrapper } from '@/testing/render';

import { createFakeNotifications } from '../../../../../dev/services/notifications';
import { createFakeSpeech } from '../../../../../dev/services/speech';
import SettingsScreen from '../../../app/(tabs)/settings';
import WelcomeRoute from '../../../app/welcome';

async function renderSettings(initialSettings: Partial<Settings> = {}) {
  const notifications = createFakeNotifications();
  const speech = createFakeSpeech();
  const device = await loadTestDevice({ services: { notifications, speech } });
  const { settings, daily } = device.stores;
  settings.getState().updateSettings(initialSettings);
  await daily.getState().rescheduleNotifications();
  renderRouter(
    { index: SettingsScreen, welcome: WelcomeRoute },
    { wrapper: createWrapper(device) },
  );
  await act(async () => {});
  return { ...device.services, notifications, speech, getSettings: settings.getState };
}

async function pressButton(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

afterEach(() => jest.useRealTimers());

test('shows the disclaimer', async () => {
  await renderSettings();

  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
});

describe('Daily', () => {
  test('turning it on requests the permission', async () => {
    const { notifications } = await renderSettings({ dailyEnabled: false });

    await act(async () => fireEvent.press(screen.getByRole('switch')));

    expect(notifications.state.permissionRequestCount).toBe(1);
  });

  test('a denied permission shows a hint that opens the system settings', async () => {
    const { notifications } = await renderSettings();
    notifications.state.shouldGrantPermission = false;

    await pressButton('Allow notifications');
    await pressButton('Open phone settings');

    expect(notifications.state.systemSettingsOpenCount).toBe(1);
  });

  test('a failed schedule can be retried', async () => {
    const { notifications } = await renderSettings();
    jest.spyOn(notifications, 'replaceSchedule').mockRejectedValueOnce(new Error('Alarm failed'));

    await pressButton('Allow notifications');
    await pressButton('Try again');

    expect(notifications.state.scheduled).toHaveLength(30);
  });
});

describe('voice speed', () => {
  test.each([
    ['Slower voice', 0.5],
    ['Faster voice', 2],
  ])('"%s" stops at %d', async (buttonName, expected) => {
    const { getSettings } = await renderSettings();

    for (let pressCount = 0; pressCount < 12; pressCount += 1) await pressButton(buttonName);

    expect(getSettings().speechRate).toBe(expected);
  });

  test('the preview uses the chosen rate', async () => {
    const { speech } = await renderSettings();

    await pressButton('Faster voice');
    await pressButton('Preview voice');

    expect(speech.state.utterances).toMatchObject([{ rate: 1.1 }]);
  });

  test('changing the rate stops the preview', async () => {
    const { speech } = await renderSettings();

    await pressButton('Preview voice');
    await pressButton('Faster voice');

    expect(speech.state.isSpeaking).toBe(false);
  });

  test('a failed preview says what to check', async () => {
    const { speech } = await renderSettings();
    speech.state.shouldFail = true;

    await pressButton('Preview voice');

    expect(screen.getByText(/text-to-speech settings/)).toBeOnTheScreen();
  });
});

describe('AI consent', () => {
  test.each([
    [true, 'declined'],
    [false, 'granted'],
  ])('answering the withdrawal dialog with %s leaves it %s', async (isConfirmed, expected) => {
    const { confirmDialog, getSettings } = await renderSettings();
    jest.mocked(confirmDialog.requestConfirmation).mockResolvedValue(isConfirmed);

    await pressButton(/Withdraw/);

    expect(getSettings().aiConsent).toBe(expected);
  });

  test('is granted again through the welcome screen', async () => {
    const { getSettings } = await renderSettings({ aiConsent: 'declined' });

    await pressButton(/Review/);
    await pressButton('Agree and continue');

    expect(getSettings().aiConsent).toBe('granted');
  });
});
