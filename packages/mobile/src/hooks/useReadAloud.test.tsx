import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { Text } from 'react-native';

import { Button } from '@/components/ui/Button';
import { loadTestDevice } from '@/testing/device';
import { createWrapper } from '@/testing/render';
import { buildTurn } from '@/testing/sessions';

import { createFakeSpeech } from '../../../../dev/services/speech';
import { useReadAloud } from './useReadAloud';

function Report() {
  const [turn, setTurn] = useState(() => buildTurn({ likelyCause: 'The coil reads 0 V.' }));
  const { isSpeaking, speechError, toggleSpeech } = useReadAloud(turn, 'diagnose');
  return (
    <>
      <Button label={isSpeaking ? 'Stop' : 'Read'} onPress={toggleSpeech} />
      <Button label="Next turn" onPress={() => setTurn(buildTurn())} />
      <Button label="Edit turn" onPress={() => setTurn({ ...turn, checks: [] })} />
      <Text>{speechError}</Text>
    </>
  );
}

async function renderReport() {
  const speech = createFakeSpeech();
  const device = await loadTestDevice({ services: { speech } });
  renderRouter({ index: Report, other: () => null }, { wrapper: createWrapper(device) });
  return { speech: speech.state, device };
}

async function pressButton(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('speaks units as words at the rate in the settings', async () => {
  const { speech, device } = await renderReport();
  act(() => device.stores.settings.getState().updateSettings({ speechRate: 1.5 }));
  await pressButton('Read');
  expect(speech.utterances).toEqual([{ text: expect.stringContaining('0 volts'), rate: 1.5 }]);
});

it.each([
  ['Stop is pressed', () => pressButton('Stop')],
  ['the turn changes', () => pressButton('Next turn')],
  ['the screen loses focus', () => act(async () => router.push('/other'))],
  ['the screen closes', () => screen.unmountAsync()],
])('stops when %s', async (_name, interruptSpeech) => {
  const { speech } = await renderReport();
  await pressButton('Read');
  expect(speech.isSpeaking).toBe(true);
  await interruptSpeech();
  expect(speech.isSpeaking).toBe(false);
});

it('continues when the same turn is edited', async () => {
  const { speech } = await renderReport();
  await pressButton('Read');
  await pressButton('Edit turn');
  expect(speech.isSpeaking).toBe(true);
});

it('offers to read again after the speech ends', async () => {
  await renderReport();
  await pressButton('Read');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByRole('button', { name: 'Read' })).toBeOnTheScreen();
});

it('explains a failure of the speech engine', async () => {
  const { speech } = await renderReport();
  speech.shouldFail = true;
  await pressButton('Read');
  expect(screen.getByText(/couldn’t read aloud/)).toBeOnTheScreen();
});
