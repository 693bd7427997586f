import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { loadTestDevice } from '@/testing/device';
import { createWrapper } from '@/testing/render';

import { createFakeRecorder } from '../../../../../dev/services/recorder';
import { DictationBar } from './DictationBar';

async function renderDictationBar() {
  const recorder = createFakeRecorder();
  const onTranscript = jest.fn();
  const fetch = jest.fn(async () => Response.json({ text: 'Brake drags' }));
  const device = await loadTestDevice({ fetch, services: { recorder } });
  renderRouter(
    {
      _layout: () => <Stack />,
      index: () => (
        <DictationBar onTranscript={onTranscript}>
          <Text>Add site and unit</Text>
        </DictationBar>
      ),
      welcome: () => <Text>Consent</Text>,
      paywall: () => <Text>Paywall</Text>,
    },
    { wrapper: createWrapper(device) },
  );
  return { recorder: recorder.state, onTranscript, fetch, stores: device.stores };
}

async function pressButton(name: string) {
  await act(async () => void fireEvent.press(screen.getByRole('button', { name })));
}

async function recordSpeech() {
  await pressButton('Dictate');
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

it('replaces its children with the timer while recording', async () => {
  await renderDictationBar();
  await recordSpeech();
  expect(screen.getByText('0:02 / 2:00')).toBeOnTheScreen();
  expect(screen.queryByText('Add site and unit')).toBeNull();
});

it.each([
  ['Stop is pressed', () => pressButton('Stop dictation')],
  ['the screen loses focus', () => act(async () => router.push('/welcome'))],
])('delivers the transcript once when %s', async (_name, endRecording) => {
  const { onTranscript } = await renderDictationBar();
  await recordSpeech();
  await endRecording();
  expect(onTranscript.mock.calls).toEqual([['Brake drags']]);
});

it('delivers the transcript when the app goes to the background', async () => {
  const { onTranscript, stores } = await renderDictationBar();
  await recordSpeech();
  await act(async () => stores.device.setState({ isForeground: false }));
  expect(onTranscript).toHaveBeenCalledWith('Brake drags');
});

it.each([
  ['Cancel is pressed', () => pressButton('Cancel dictation')],
  ['it unmounts', () => screen.unmountAsync()],
])('deletes the audio without an upload when %s', async (_name, endRecording) => {
  const { recorder, fetch } = await renderDictationBar();
  await recordSpeech();
  await endRecording();
  expect(recorder).toMatchObject({ isRecording: false, storedRecordingCount: 0 });
  expect(fetch).not.toHaveBeenCalled();
});

it('does not record while consent is declined', async () => {
  const { recorder, stores } = await renderDictationBar();
  act(() => stores.settings.getState().updateSettings({ aiConsent: 'declined' }));
  await pressButton('Dictate');
  expect(screen.getByText('Consent')).toBeOnTheScreen();
  await act(async () => router.back());
  expect(recorder.isRecording).toBe(false);
});

it('starts recording after consent is granted', async () => {
  const { recorder, stores } = await renderDictationBar();
  act(() => stores.settings.getState().updateSettings({ aiConsent: 'declined' }));
  await pressButton('Dictate');
  act(() => stores.settings.getState().updateSettings({ aiConsent: 'granted' }));
  await act(async () => router.back());
  expect(recorder.isRecording).toBe(true);
});

it('opens the Paywall and keeps the recording when the server requires Pro', async () => {
  const { recorder, fetch } = await renderDictationBar();
  fetch.mockResolvedValueOnce(
    Response.json({ code: 'payment_required', message: '' }, { status: 402 }),
  );
  await recordSpeech();
  await pressButton('Stop dictation');
  expect(screen.getByText('Paywall')).toBeOnTheScreen();
  expect(recorder.storedRecordingCount).toBe(1);
});

it('deletes a kept recording on Discard', async () => {
  const { recorder, fetch } = await renderDictationBar();
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await recordSpeech();
  await pressButton('Stop dictation');
  await pressButton('Discard recording');
  expect(recorder.storedRecordingCount).toBe(0);
  expect(screen.getByRole('button', { name: 'Dictate' })).toBeEnabled();
});
