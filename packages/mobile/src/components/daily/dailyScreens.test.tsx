import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { getDailyItem } from '@/domain/daily/items';
import { useDailyNotifications } from '@/hooks/useDailyNotifications';
import { loadTestDevice } from '@/testing/device';
import { createWrapper } from '@/testing/render';

import { createFakeNotifications } from '../../../../../dev/services/notifications';
import DailyScreen from '../../../app/daily/[date]';
import { DailyCard } from './DailyCard';

const FIRST_CHECK = getDailyItem('2027-01-10');
const FIELD_NOTE = getDailyItem('2027-01-11');

function RootLayout() {
  useDailyNotifications();
  return <Stack screenOptions={{ headerShown: false }} />;
}

async function renderApp(initialUrl: string, notifications = createFakeNotifications()) {
  const device = await loadTestDevice({ services: { notifications } });
  renderRouter(
    { _layout: RootLayout, index: DailyCard, 'daily/[date]': DailyScreen },
    { initialUrl, wrapper: createWrapper(device) },
  );
  await moveToTime(device, new Date(2027, 0, 10, 23, 59));
  return { device, notifications };
}

async function moveToTime({ stores }: Awaited<ReturnType<typeof loadTestDevice>>, time: Date) {
  await act(async () => {
    stores.device.setState({ isForeground: false });
    jest.setSystemTime(time);
    stores.device.setState({ isForeground: true });
  });
}

afterEach(() => jest.useRealTimers());

describe('card', () => {
  test('opens the item of the day', async () => {
    await renderApp('/');

    fireEvent.press(screen.getByText(FIRST_CHECK.body));

    expect(screen.getByText('Sunday, January 10')).toBeOnTheScreen();
  });

  test('changes at midnight', async () => {
    await renderApp('/');

    act(() => jest.advanceTimersByTime(60_000));

    expect(screen.getByText(FIELD_NOTE.title)).toBeOnTheScreen();
  });

  test('changes when the app returns on a later day', async () => {
    const { device } = await renderApp('/');

    await moveToTime(device, new Date(2027, 0, 11, 7, 0));

    expect(screen.getByText(FIELD_NOTE.title)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('hides the answer until Reveal', async () => {
    await renderApp('/daily/2027-01-10');
    expect(screen.queryByText(FIRST_CHECK.answer!)).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Reveal' }));

    expect(screen.getByText(FIRST_CHECK.answer!)).toBeOnTheScreen();
  });

  test('shows a field note whole, with no Reveal', async () => {
    await renderApp('/daily/2027-01-11');

    expect(screen.getByText(FIELD_NOTE.body)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reveal' })).toBeNull();
  });

  test('opens an item from the past week', async () => {
    const earlierItem = getDailyItem('2027-01-03');
    await renderApp('/daily/2027-01-10');

    fireEvent.press(screen.getByText(earlierItem.title));

    expect(screen.getByText(earlierItem.body)).toBeOnTheScreen();
  });

  test('shows the not-found screen for an invalid date', async () => {
    await renderApp('/daily/2027-02-30');

    expect(screen.getByText('There’s nothing at this link')).toBeOnTheScreen();
  });

  test('declining the offer turns the reminder off without a system prompt', async () => {
    const { device, notifications } = await renderApp('/daily/2027-01-10');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'No thanks' })));

    expect(device.stores.settings.getState().dailyEnabled).toBe(false);
    expect(notifications.state.permissionRequestCount).toBe(0);
  });
});

describe('notification press', () => {
  test('opens the item on a cold start', async () => {
    const notifications = createFakeNotifications();
    notifications.pressNotification(FIELD_NOTE.date);

    await renderApp('/', notifications);

    expect(screen.getByText(FIELD_NOTE.body)).toBeOnTheScreen();
  });

  test('reported twice opens one screen', async () => {
    const { notifications } = await renderApp('/');

    act(() => notifications.pressNotification(FIELD_NOTE.date));
    act(() => notifications.pressNotification(FIELD_NOTE.date));
    act(() => router.back());

    expect(screen.queryByText(FIELD_NOTE.body)).toBeNull();
  });
});
