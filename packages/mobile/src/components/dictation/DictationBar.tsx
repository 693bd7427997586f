import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useDictation } from '@/hooks/useDictation';
import { useTheme } from '@/hooks/useTheme';

import { DictationNotice } from './DictationNotice';
import { RecordingMeter } from './RecordingMeter';
import { RoundButton } from './RoundButton';

interface DictationBarProps {
  onTranscript: (text: string) => void;
  /** Shown to the left of the microphone button while nothing is being dictated. */
  children?: ReactNode;
}

export function DictationBar({ onTranscript, children }: DictationBarProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const dictation = useDictation(onTranscript);
  const { phase, outcome } = dictation;
  const isRecording = phase === 'recording';
  const isActive = isRecording || phase === 'transcribing';
  const isOutcomeStale = outcome?.type === 'offline' && isOnline;
  const notice = outcome && !isOutcomeStale && (
    <DictationNotice
      outcome={outcome}
      onRetry={dictation.retryUpload}
      onDismiss={dictation.cancelDictation}
    />
  );

  // The row is often at the bottom of the viewport, where a notice below it would be out of sight.
  // A notice with actions therefore replaces the row, and any other goes above it.
  if (outcome?.type === 'uploadFailed' || outcome?.type === 'permissionDenied')
    return <>{notice}</>;

  return (
    <Column>
      {notice}
      <Row gap="md">
        <Row style={styles.content}>
          {isActive ? (
            <IconButton
              icon="close"
              label="Cancel dictation"
              color="textSecondary"
              onPress={dictation.cancelDictation}
            />
          ) : (
            children
          )}
          {isRecording && (
            <RecordingMeter level={dictation.meterLevel} durationMs={dictation.durationMs} />
          )}
          {phase === 'transcribing' && (
            <>
              <ActivityIndicator color={colors.primary} aria-hidden />
              <Text variant="label" color="textSecondary">
                Writing it down…
              </Text>
            </>
          )}
        </Row>
        {/* One element in every phase, so that screen reader focus moves from Dictate to Stop. */}
        {isRecording ? (
          <RoundButton
            icon="stop"
            label="Stop dictation"
            variant="danger"
            onPress={dictation.finishRecording}
          />
        ) : (
          <RoundButton
            icon="mic"
            label="Dictate"
            variant={isOnline && !isActive ? 'primary' : 'muted'}
            disabled={isActive}
            onPress={dictation.startRecording}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
