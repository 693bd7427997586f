import { sendRequest, type ApiClient } from '../client';

/** Covers the upload of a two-minute recording on a weak connection, and its transcription. */
const TRANSCRIPTION_TIMEOUT_MS = 90_000;

export async function transcribeAudio(
  { http }: ApiClient,
  audio: Blob,
  abortController: AbortController,
): Promise<string> {
  const formData = new FormData();
  formData.append('audio', audio);
  const { text } = await sendRequest(
    (signal) =>
      http.POST('/ai/transcribe', {
        // The generated type describes a file as a string; the serializer supplies the real body.
        body: { audio: '' },
        bodySerializer: () => formData,
        signal,
      }),
    { timeoutMs: TRANSCRIPTION_TIMEOUT_MS, abortController },
  );
  return text;
}
