import { LIMITS } from './limits';

/** The margin covers one sample interval and the time that the recorder takes to stop. */
export const MAX_RECORDING_MS = LIMITS.AUDIO_SECONDS * 1000 - 500;

const SOUND_THRESHOLD_DECIBELS = -50;
/** The tap on the screen can register as one or two loud samples. */
const MIN_SOUND_SAMPLE_COUNT = 3;
const METER_MIN_DECIBELS = -60;
const METER_MAX_DECIBELS = -5;

/** Transcription models invent text for silent audio, so it is never uploaded. */
export function isSilent(levelsDecibels: number[]): boolean {
  const soundSamples = levelsDecibels.filter((level) => level > SOUND_THRESHOLD_DECIBELS);
  return soundSamples.length < MIN_SOUND_SAMPLE_COUNT;
}

/** Maps dBFS to the meter's range, [0, 1]. */
export function getMeterLevel(levelDecibels: number): number {
  const level = (levelDecibels - METER_MIN_DECIBELS) / (METER_MAX_DECIBELS - METER_MIN_DECIBELS);
  return Math.min(1, Math.max(0, level));
}

/** "1:05" */
export function formatRecordingTime(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
