import { setAudioModeAsync } from 'expo-audio';

/**
 * iOS resets every omitted field. It rejects recording without `playsInSilentMode`, and routes
 * speech to the earpiece while `allowsRecording` is true.
 */
export function setAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: mode === 'recording' });
}
