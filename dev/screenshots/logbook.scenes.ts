import { buildSession } from '@/testing/sessions';

import { getButton, openApp, signIn, swipeLeft } from '../../e2e/support';
import { captureScenes } from './captureScenes';
import { LONG_SESSION } from './longText';
import { test } from './steps';

const SEARCH_FIELD = 'Search the logbook';
const CONFLICT_COPY = buildSession({
  title: 'Doors reopen at the lobby',
  findings: 'Dust on the light curtain',
  conflictOfId: LONG_SESSION.id,
});

// prettier-ignore
test('the sample logbook', async ({ page, backend, steps }) => {
  const { openPath, selectTab, pressButton, fillField, setOffline, stallRequests, failRequests, restoreRequests } = steps;
  await openApp(page);
  await stallRequests('**/sync?*')();
  await signIn(page, backend, 'pro@example.com');
  await captureScenes(page, [
    ['logbook-loading',       'Getting your logbook', selectTab('Logbook')],
    ['logbook',               'Left handrail',        restoreRequests(), openPath('/logbook')],
    ['logbook-swiped',        'Delete',               () => swipeLeft(page, getButton(page, /^Left handrail/))],
    ['logbook-no-match',      'No matching sessions', fillField(SEARCH_FIELD, 'governor rope')],
    ['logbook-offline',       'Offline',              pressButton('Show all sessions'), setOffline(true)],
    ['logbook-sync-failed',   'Sync failed',          failRequests('**/sync?*'), setOffline(false)],
    ['session',               'Findings',             restoreRequests(), pressButton(/^Car stalls between/)],
    ['session-end',           'Delete session'],
    ['session-resolved',      'Findings',             pressButton('Back'), pressButton(/^Bi-parting door/)],
    ['unit-suggestions',      'Harbor Tower · Car 1', pressButton('Back'), selectTab('Console'), pressButton('Add site and unit'), fillField('Site', 'Har')],
    ['unit-repeat-callback-end', 'Repeat callback',   pressButton(/^Harbor Tower · Car 2/)],
    ['console-history-end',   'Earlier visits',       pressButton('Done')],
  ]);
});

// prettier-ignore
test('a signed-out logbook', async ({ page, steps }) => {
  const { openPath, selectTab, pressButton, selectOption, fillField, storeSession } = steps;
  const failStorageWrites = (): Promise<void> =>
    page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('Storage is full', 'QuotaExceededError');
      };
    });
  await openApp(page);
  await captureScenes(page, [
    ['logbook-empty',         'No sessions yet',       selectTab('Logbook')],
    ['log-job',               'Start the record',      pressButton('Log a job')],
    ['log-job-error',         'Give the job a title',  pressButton('Start the record')],
    ['session-empty',         'Findings',              fillField('Title', 'Comb switch trips'), pressButton('Start the record')],
    ['session-status-error',  'Findings',              selectOption('Resolved')],
    ['logbook-long-text',     'can’t be read',         storeSession(LONG_SESSION), storeSession(CONFLICT_COPY), storeSession({ id: 'corrupt' }), openPath('/logbook')],
    ['session-conflict-copy', 'edited on two phones',  pressButton(/^Doors reopen/)],
    ['session-long-text',     'Findings',              pressButton('Back'), pressButton(/^Car stops/)],
    ['report-long-text',      'Before you start',      pressButton('Reopen')],
    ['report-long-text-end',  'Report this answer'],
    ['report-storage-full',   'aren’t saved',          failStorageWrites, () => page.getByRole('checkbox').click()],
    ['session-missing',       'session isn’t here',    openPath('/session/deleted')],
  ]);
});
