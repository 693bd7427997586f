import { type DailyType, listRecentItems } from '@/domain/daily/items';
import { formatDateKey } from '@/domain/dates';

import {
  createUniqueEmail,
  openApp,
  queryDatabase,
  readSignInCode,
  signIn,
} from '../../e2e/support';
import { captureScenes } from './captureScenes';
import { LONG_EMAIL } from './longText';
import { test } from './steps';

/** The path of the latest Daily of a type. */
function findDailyPath(type: DailyType): string {
  const items = listRecentItems(formatDateKey(new Date()));
  return `/daily/${items.find((item) => item.type === type)?.date}`;
}

// prettier-ignore
test('Daily and Settings', async ({ page, steps }) => {
  const { openPath, selectTab, pressButton } = steps;
  const denyNotifications = (): Promise<void> =>
    page.evaluate(() => void (fakeNotifications.shouldGrantPermission = false));
  await openApp(page);
  await captureScenes(page, [
    ['daily-first-check',      'Think it through',      openPath(findDailyPath('first_check'))],
    ['daily-revealed',         /^Answer$/,              pressButton('Reveal')],
    ['daily-field-note',       /^Field note ·/,         openPath(findDailyPath('field_note'))],
    ['daily-safety',           /^Safety.* ·/,           openPath(findDailyPath('safety'))],
    ['settings',               'Daily reminder',        pressButton('Back'), selectTab('Settings')],
    ['settings-end',           'Withdraw AI consent'],
    ['settings-notifications-denied', 'Notifications are off', denyNotifications, pressButton('Allow notifications')],
  ]);
});

// prettier-ignore
test('Sign-in and Account', async ({ page, backend, steps }) => {
  const { selectTab, pressButton, fillField, setOffline, failRequests, restoreRequests } = steps;
  const enterCode = (code: string) => () => page.getByLabel('Sign-in code').fill(code);
  const enterSentCode = async (): Promise<void> => enterCode(await readSignInCode(backend, LONG_EMAIL))();
  const lockCode = async (): Promise<void> => {
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await Promise.all([page.waitForResponse('**/auth/verify'), enterCode('000000')()]);
      await page.getByRole('alert').waitFor();
    }
  };
  const runSql = (sql: string) => () => queryDatabase(backend.databaseUrl, sql);
  const sendCode = pressButton('Email me a code');
  await openApp(page);
  await captureScenes(page, [
    ['sign-in',               'No password',         selectTab('Settings'), pressButton(/^Sign in/)],
    ['sign-in-invalid-email', 'No password',         fillField('Email address', 'mechanic@'), sendCode],
    ['sign-in-offline',       'needs internet',      fillField('Email address', LONG_EMAIL), setOffline(true)],
    ['sign-in-error',         'can’t be reached',    setOffline(false), failRequests('**/auth/code'), sendCode],
    ['sign-in-code',          'Check your email',    restoreRequests(), sendCode, enterCode('481')],
    ['sign-in-wrong-code',    'code isn’t right',    enterCode('000000')],
    ['sign-in-expired-code',  'code has expired',    runSql('UPDATE sign_in_codes SET expires_at = now()'), enterSentCode],
    ['sign-in-locked-code',   'Too many wrong',      pressButton('Send a new code'), lockCode],
    ['settings-signed-in',    'Free plan',           pressButton('Send a new code'), enterCode(''), enterSentCode],
    ['account',               'Leaving for good',    pressButton(/Free plan/)],
    ['account-offline-end',   'needs internet',      setOffline(true)],
    ['sign-in-again',         'sign-in has expired', runSql('DELETE FROM auth_tokens'), setOffline(false)],
    ['account-expired',       'Sign-in expired',     pressButton('Close')],
    ['logbook-sync-paused',   'Sync paused',         pressButton('Back'), selectTab('Logbook')],
  ]);
});

// prettier-ignore
test('Paywall', async ({ page, backend, steps }) => {
  const { selectTab, pressButton, setOffline, setBilling, failRequests, restoreRequests } = steps;
  const openPaywall = pressButton('1 free diagnosis');
  const closePaywall = pressButton('Close');
  const subscribe = pressButton('Subscribe');
  await openApp(page);
  await captureScenes(page, [
    ['paywall',                    '$19.99',                openPaywall],
    ['paywall-offline',            'You’re offline',        setOffline(true)],
    ['paywall-unavailable',        'isn’t available',       closePaywall, setOffline(false), setBilling('offer_unavailable'), openPaywall],
    ['paywall-no-trial',           'No free trial',         setBilling('not_eligible'), pressButton('Try again')],
    ['paywall-nothing-to-restore', 'Nothing to restore',    closePaywall, () => signIn(page, backend, createUniqueEmail()), selectTab('Console'), openPaywall, pressButton('Restore purchases')],
    ['paywall-cancelled',          'Purchase cancelled',    setBilling('cancelled'), subscribe],
    ['paywall-failed',             'didn’t go through',     setBilling('failure'), subscribe],
    ['paywall-restore-failed',     'store didn’t answer',   pressButton('Restore purchases')],
    ['paywall-pending',            'Waiting for approval',  setBilling('pending'), subscribe],
    ['paywall-activating',         'Activating',            failRequests('**/billing/purchases'), setBilling('success')],
    ['settings-pro-end',           'Active through',        restoreRequests(), pressButton('Try again'), selectTab('Settings')],
    ['paywall-active',             'Pro is active',         steps.openPath('/paywall')],
  ]);
});
