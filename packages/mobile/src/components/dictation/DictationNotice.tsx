import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { LIMITS } from '@/domain/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import type { DictationOutcome } from '@/stores/dictation.store';

type NoticeContent = Omit<ComponentProps<typeof Notice>, 'children'>;

const LIMIT_MINUTES = LIMITS.AUDIO_SECONDS / 60;
const LIMIT_MEGABYTES = LIMITS.AUDIO_BYTES / 1_000_000;

function getNoticeContent(outcome: DictationOutcome): NoticeContent | undefined {
  switch (outcome.type) {
    case 'transcribed':
      if (!outcome.hasReachedTimeLimit) return undefined;
      return {
        message: `Recording stopped at the ${LIMIT_MINUTES}-minute limit. Tap the microphone to add more.`,
      };
    case 'uploadFailed':
      return {
        tone: 'danger',
        title: 'Your recording is kept',
        message: getErrorMessage(outcome.error),
      };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        message: 'Dictation needs internet. You can still type.',
      };
    case 'permissionDenied':
      return {
        tone: 'accent',
        icon: 'mic-off',
        title: 'Microphone access is off',
        message: 'Allow it in your phone’s settings to dictate. You can still type.',
      };
    case 'silent':
      return {
        tone: 'accent',
        message: 'We didn’t hear anything. Hold the phone closer and try again.',
      };
    case 'oversize':
      return {
        tone: 'danger',
        message: `That recording is over the limit of ${LIMIT_MINUTES} minutes or ${LIMIT_MEGABYTES} MB. Dictate it in shorter parts.`,
      };
    case 'recorderFailed':
      return {
        tone: 'danger',
        message:
          'The recording didn’t work. If a call or another app is using the microphone, end it and try again, or type instead.',
      };
  }
}

interface DictationNoticeProps {
  outcome: DictationOutcome;
  onRetry: () => void;
  onDismiss: () => void;
}

export function DictationNotice({
  outcome,
  onRetry,
  onDismiss,
}: DictationNoticeProps): ReactElement | null {
  const { recorder, errorReporter } = useAppContext().services;
  const content = getNoticeContent(outcome);
  useAnnouncement(content ? null : 'Dictation added');
  if (!content) return null;

  function openSettings(): void {
    onDismiss();
    recorder.openPermissionSettings().catch(errorReporter.reportError);
  }

  return (
    <Notice isAlert {...content}>
      {outcome.type === 'uploadFailed' && (
        <Row isWrapping>
          <Button
            label="Discard"
            aria-label="Discard recording"
            variant="outline"
            size="md"
            onPress={onDismiss}
            style={styles.action}
          />
          <Button
            label="Retry"
            aria-label="Retry dictation"
            icon="refresh"
            size="md"
            onPress={onRetry}
            style={styles.action}
          />
        </Row>
      )}
      {outcome.type === 'permissionDenied' && (
        <Row isWrapping>
          <Button
            label="Not now"
            variant="outline"
            size="md"
            onPress={onDismiss}
            style={styles.action}
          />
          <Button label="Open settings" size="md" onPress={openSettings} style={styles.action} />
        </Row>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
