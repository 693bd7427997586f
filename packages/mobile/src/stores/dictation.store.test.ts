import { createTestDevice } from '@/testing/device';

import { createFakeRecorder } from '../../../../dev/services/recorder';
import { createDictationStore } from './dictation.store';

function createDictation() {
  const recorder = createFakeRecorder();
  const fetch = jest.fn(async (_request: Request) => Response.json({ text: ' Brake drags ' }));
  const { apiClient, services, stores } = createTestDevice({ fetch, services: { recorder } });
  const store = createDictationStore({ apiClient, services, device: stores.device });

  async function recordAudio(durationMs: number) {
    await store.getState().startRecording();
    await jest.advanceTimersByTimeAsync(durationMs);
  }
  async function dictateText() {
    await recordAudio(1000);
    await store.getState().finishRecording();
  }
  return { store, recorder, fetch, stores, recordAudio, dictateText };
}

function waitForAbort({ signal }: Request): Promise<Response> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a successful dictation', () => {
  it('reports the level and the duration while recording', async () => {
    const { store, recordAudio } = createDictation();
    await recordAudio(1500);
    expect(store.getState()).toMatchObject({ phase: 'recording', durationMs: 1500 });
    expect(store.getState().meterLevel).toBeGreaterThan(0);
  });

  it('yields the trimmed transcript and deletes the audio', async () => {
    const { store, recorder, dictateText } = createDictation();
    await dictateText();
    expect(store.getState().outcome).toEqual({
      type: 'transcribed',
      text: 'Brake drags',
      hasReachedTimeLimit: false,
    });
    expect(recorder.state).toMatchObject({ isRecording: false, storedRecordingCount: 0 });
  });

  it('stops and transcribes before the two-minute limit', async () => {
    const { store, recordAudio } = createDictation();
    await recordAudio(125_000);
    expect(store.getState().durationMs).toBeLessThan(120_000);
    expect(store.getState().outcome).toMatchObject({ hasReachedTimeLimit: true });
  });

  it('ignores a second tap on start or stop', async () => {
    const { store, recorder, fetch } = createDictation();
    const startRecording = jest.spyOn(recorder, 'startRecording');
    const dictation = store.getState();
    await Promise.all([dictation.startRecording(), dictation.startRecording()]);
    await jest.advanceTimersByTimeAsync(1000);
    await Promise.all([dictation.finishRecording(), dictation.finishRecording()]);
    expect(startRecording).toHaveBeenCalledTimes(1);
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});

describe('a dictation that cannot be used', () => {
  it.each([
    ['denied', 'permissionDenied'],
    ['silence', 'silent'],
    ['oversize', 'oversize'],
    ['unavailable', 'recorderFailed'],
  ] as const)('uploads and keeps nothing in the %s scenario', async (scenario, expectedType) => {
    const { store, recorder, fetch, dictateText } = createDictation();
    recorder.state.scenario = scenario;
    await dictateText();
    expect(store.getState()).toMatchObject({ phase: 'idle', outcome: { type: expectedType } });
    expect(fetch).not.toHaveBeenCalled();
    expect(recorder.state.storedRecordingCount).toBe(0);
  });

  it('does not start offline', async () => {
    const { store, recorder, stores, recordAudio } = createDictation();
    stores.device.setState({ isOnline: false });
    await recordAudio(0);
    expect(store.getState().outcome).toEqual({ type: 'offline' });
    expect(recorder.state.isRecording).toBe(false);
  });

  it.each([
    [200, { text: ' ' }, 'silent'],
    [413, { code: 'payload_too_large', message: '' }, 'oversize'],
    [422, { code: 'audio_too_long', message: '' }, 'oversize'],
    [422, { code: 'invalid_audio', message: '' }, 'recorderFailed'],
  ])('deletes the audio after HTTP %d %j', async (status, body, expectedType) => {
    const { store, recorder, fetch, dictateText } = createDictation();
    fetch.mockResolvedValueOnce(Response.json(body, { status }));
    await dictateText();
    expect(store.getState().outcome).toEqual({ type: expectedType });
    expect(recorder.state.storedRecordingCount).toBe(0);
  });
});

describe('a failed upload', () => {
  it('keeps the recording, and Retry transcribes it', async () => {
    const { store, recorder, fetch, dictateText } = createDictation();
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await dictateText();
    expect(recorder.state.storedRecordingCount).toBe(1);
    await store.getState().retryUpload();
    expect(store.getState().outcome).toMatchObject({ text: 'Brake drags' });
  });

  it('keeps the recording after a timeout', async () => {
    const { store, recorder, fetch, recordAudio } = createDictation();
    fetch.mockImplementationOnce(waitForAbort);
    await recordAudio(1000);
    await Promise.all([store.getState().finishRecording(), jest.advanceTimersByTimeAsync(90_000)]);
    expect(store.getState().outcome).toMatchObject({ error: { code: 'request_timeout' } });
    expect(recorder.state.storedRecordingCount).toBe(1);
  });

  it('is not overwritten by a new recording', async () => {
    const { store, fetch, dictateText, recordAudio } = createDictation();
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await dictateText();
    await recordAudio(0);
    expect(store.getState()).toMatchObject({ phase: 'idle', outcome: { type: 'uploadFailed' } });
  });
});

describe('cancelling', () => {
  const CANCELLED_STATE = { phase: 'idle', outcome: null };
  const RELEASED_RECORDER = { isRecording: false, storedRecordingCount: 0 };

  it('releases a microphone that opens after the cancellation', async () => {
    const { store, recorder } = createDictation();
    const { startRecording } = recorder;
    recorder.startRecording = async (onSample) => {
      await store.getState().cancelDictation();
      return startRecording(onSample);
    };
    await store.getState().startRecording();
    expect(store.getState()).toMatchObject(CANCELLED_STATE);
    expect(recorder.state).toMatchObject(RELEASED_RECORDER);
  });

  it('uploads nothing when the recorder is still stopping', async () => {
    const { store, recorder, fetch, recordAudio } = createDictation();
    await recordAudio(1000);
    await Promise.all([store.getState().finishRecording(), store.getState().cancelDictation()]);
    expect(fetch).not.toHaveBeenCalled();
    expect(recorder.state).toMatchObject(RELEASED_RECORDER);
  });

  it('aborts an upload', async () => {
    const { store, recorder, fetch, recordAudio } = createDictation();
    fetch.mockImplementationOnce(waitForAbort);
    await recordAudio(1000);
    const upload = store.getState().finishRecording();
    await jest.advanceTimersByTimeAsync(0);
    await Promise.all([store.getState().cancelDictation(), upload]);
    expect(fetch.mock.calls[0]?.[0].signal.aborted).toBe(true);
    expect(store.getState()).toMatchObject(CANCELLED_STATE);
    expect(recorder.state).toMatchObject(RELEASED_RECORDER);
  });
});
