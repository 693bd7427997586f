import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { saveToLogbook } from '@/domain/session';
import { useEvidenceSheet } from '@/hooks/useEvidenceSheet';
import { useReadAloud } from '@/hooks/useReadAloud';
import { useSessionEdit } from '@/hooks/useSessionEdit';
import { useSessionExport } from '@/hooks/useSessionExport';
import { useWindowSize } from '@/hooks/useWindowSize';
import { sizes, spacing } from '@/theme/tokens';

import type { TurnProps } from './TurnProps';

export function ReportToolbar({ session, turn }: TurnProps): ReactElement {
  const { isSpeaking, speechError, toggleSpeech } = useReadAloud(turn, session.kind);
  const { sharePdf, isSharing, error } = useSessionExport(session);
  const openEvidenceSheet = useEvidenceSheet(session.id);
  const editSession = useSessionEdit(session.id);
  const { isNarrow } = useWindowSize();
  const { isInLogbook } = session;

  return (
    <>
      {error && <Notice tone="danger" message={error} />}
      {speechError && <Notice tone="danger" message={speechError} />}
      <Row gap={isNarrow ? 'xs' : 'sm'}>
        <IconButton
          icon={isSpeaking ? 'stop-circle' : 'volume-high-outline'}
          label={isSpeaking ? 'Stop reading' : 'Read aloud'}
          caption={isSpeaking ? 'Stop' : 'Read aloud'}
          color={isSpeaking ? 'primary' : 'textSecondary'}
          onPress={toggleSpeech}
          style={{ minWidth: sizes.illustration }}
        />
        <IconButton
          icon={isInLogbook ? 'bookmark' : 'bookmark-outline'}
          label={isInLogbook ? 'Saved to logbook' : 'Save to logbook'}
          caption={isInLogbook ? 'Saved' : 'Save'}
          color={isInLogbook ? 'primary' : 'textSecondary'}
          onPress={() => editSession(saveToLogbook)}
        />
        <IconButton
          icon="share-outline"
          label="Export"
          caption="Export"
          color="textSecondary"
          disabled={isSharing}
          onPress={sharePdf}
        />
        <Button
          label="Add evidence"
          icon={isNarrow ? undefined : 'add'}
          onPress={() => openEvidenceSheet()}
          style={{ flex: 1, paddingHorizontal: spacing.xs }}
        />
      </Row>
    </>
  );
}
