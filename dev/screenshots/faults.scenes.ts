import { createUniqueEmail, openApp, signIn } from '../../e2e/support';
import { captureScenes } from './captureScenes';
import { test } from './steps';

/** A script that makes storage reads of `keyPrefix` throw. */
function createReadFailureScript(keyPrefix: string): string {
  return `{
    const getItem = Storage.prototype.getItem;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('${keyPrefix}')) throw new Error('Injected read failure');
      return getItem.call(this, key);
    };
  }`;
}

// prettier-ignore
test('failures of the app itself', async ({ page, steps }) => {
  const { openPath, pressButton, storeSession } = steps;
  const breakRendering = (): Promise<unknown> => page.evaluate('Date.prototype.toLocaleTimeString = undefined');
  const failReads = (keyPrefix: string) => () => page.addInitScript(createReadFailureScript(keyPrefix));
  await openApp(page);
  await captureScenes(page, [
    ['screen-crashed',      'stopped working',      breakRendering, pressButton(/^Daily/)],
    ['logbook-load-failed', 'logbook didn’t open',  storeSession({ id: 'unread' }), failReads('logbook/'), openPath('/logbook')],
    ['startup-failed',      'read this phone’s',    failReads('settings'), openPath('/')],
  ]);
});

// prettier-ignore
test('Paywall while the store answers', async ({ page, backend, steps }) => {
  const { openPath, selectTab, pressButton } = steps;
  const stallBilling = (method: string) => () => page.evaluate(`void (fakeBilling.${method} = () => new Promise(() => {}))`);
  const openPaywall = pressButton('1 free diagnosis');
  await openApp(page);
  await signIn(page, backend, createUniqueEmail());
  await captureScenes(page, [
    ['paywall-loading',    'Getting the price', selectTab('Console'), stallBilling('getOffer'), openPaywall],
    ['paywall-purchasing', 'Purchasing…',       openPath('/'), stallBilling('purchaseSubscription'), openPaywall, pressButton('Subscribe')],
  ]);
});
