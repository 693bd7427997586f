import { useMemo } from 'react';

import type { RequestKind, Turn } from '@/domain/session';
import { createReportSpeech } from '@/domain/speech/reportSpeech';

import { useSpeech, type SpeechControl } from './useSpeech';

/** Reads `turn` aloud. Speech stops when the screen loses focus or another turn is passed. */
export function useReadAloud(turn: Turn, kind: RequestKind): SpeechControl {
  const text = useMemo(() => createReportSpeech(turn, kind), [turn, kind]);
  return useSpeech(text, turn.id);
}
