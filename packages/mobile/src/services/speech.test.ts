import { waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';

import { createDeviceSpeech } from './speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));

const speak = jest.mocked(ExpoSpeech.speak);
const LONG_TEXT = 'Measure the brake coil voltage.\n'.repeat(300).trim();

function speakText(text: string, signal = new AbortController().signal) {
  return createDeviceSpeech().speakText(text, { rate: 1.5, signal });
}

async function waitForUtterance() {
  await waitFor(() => expect(speak).toHaveBeenCalled());
  return speak.mock.calls[0]?.[1] as Record<'onStart' | 'onStopped', () => void>;
}

beforeEach(() => jest.resetAllMocks());

describe('a speech engine that finishes each utterance', () => {
  beforeEach(() => {
    speak.mockImplementation((_text, options) => (options?.onDone as () => void)());
  });

  it('speaks at the given rate', async () => {
    await speakText('Checks.');
    expect(speak).toHaveBeenCalledWith('Checks.', expect.objectContaining({ rate: 1.5 }));
  });

  it('plays through the speaker in silent mode', async () => {
    await speakText('Checks.');
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      allowsRecording: false,
    });
  });

  it('speaks a long text whole, in chunks below maxSpeechInputLength', async () => {
    await speakText(LONG_TEXT);
    const chunks = speak.mock.calls.map(([chunk]) => chunk);
    expect(chunks.join('\n')).toBe(LONG_TEXT);
    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(4000);
  });

  it('speaks nothing when aborted while the audio mode is being set', async () => {
    const controller = new AbortController();
    const speech = speakText('Checks.', controller.signal);
    controller.abort();
    await speech;
    expect(speak).not.toHaveBeenCalled();
  });
});

it('stops the engine and skips the remaining chunks on abort', async () => {
  const controller = new AbortController();
  const speech = speakText(LONG_TEXT, controller.signal);
  const { onStopped } = await waitForUtterance();
  jest.mocked(ExpoSpeech.stop).mockImplementation(async () => onStopped());
  controller.abort();
  await speech;
  expect(speak).toHaveBeenCalledTimes(1);
});

it('stops an utterance that starts after the abort', async () => {
  const controller = new AbortController();
  void speakText('Checks.', controller.signal);
  const { onStart } = await waitForUtterance();
  controller.abort();
  onStart();
  expect(ExpoSpeech.stop).toHaveBeenCalledTimes(2);
});

it('rejects when the engine fails', async () => {
  speak.mockImplementation((_text, options) => void options?.onError?.(new Error('No engine')));
  await expect(speakText('Checks.')).rejects.toThrow('No engine');
});
