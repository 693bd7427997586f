import { loadTestDevice } from '@/testing/device';

test('the Console draft survives a restart', async () => {
  const { stores, keyValueStorage } = await loadTestDevice();
  stores.drafts.getState().updateConsole({ kind: 'howto', question: 'Set the brake air g' });
  await stores.storage.getState().flushWrites();

  const restarted = await loadTestDevice({ keyValueStorage });

  expect(restarted.stores.drafts.getState()).toMatchObject({
    kind: 'howto',
    question: 'Set the brake air g',
  });
});

test('choosing an escalator drops the drive type', async () => {
  const { drafts } = (await loadTestDevice()).stores;
  drafts.getState().updateConsoleUnit({ driveType: 'hydraulic' });
  drafts.getState().updateConsoleUnit({ equipmentType: 'escalator' });
  expect(drafts.getState().unit.driveType).toBeNull();
});

test('an emptied session draft is not kept', async () => {
  const { drafts } = (await loadTestDevice()).stores;
  drafts.getState().updateSessionDraft('session-id', { question: 'Why?' });
  drafts.getState().updateSessionDraft('session-id', { question: '' });
  expect(drafts.getState().sessionDrafts).toEqual({});
});
