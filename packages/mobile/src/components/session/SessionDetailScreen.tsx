import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { formatDateTime } from '@/domain/dates';
import { CONFLICT_COPY_LABEL, EQUIPMENT_LABELS } from '@/domain/labels';
import { getDisplayTitle, type Session } from '@/domain/session';
import { reopenSession } from '@/domain/status';
import { joinLabels } from '@/domain/text';
import { formatUnitName } from '@/domain/equipmentUnits';
import { getSessionHref } from '@/hooks/routes';
import { useAppContext } from '@/hooks/useAppContext';
import { useSessionEdit } from '@/hooks/useSessionEdit';
import { useSessionExport } from '@/hooks/useSessionExport';
import { useWindowSize } from '@/hooks/useWindowSize';
import { spacing } from '@/theme/tokens';

import { SessionActions } from './SessionActions';
import { SessionNotes } from './SessionNotes';
import { StatusControl } from './StatusControl';
import { Timeline } from './Timeline';

export function SessionDetailScreen({ session }: { session: Session }): ReactElement {
  const { drafts } = useAppContext().stores;
  const router = useRouter();
  const editSession = useSessionEdit(session.id);
  const { sharePdf, shareText, isSharing, error } = useSessionExport(session);
  const hasTurns = session.turns.length > 0;
  const { isNarrow } = useWindowSize();
  const askIcon = hasTurns ? 'refresh' : 'pulse';

  function resumeSession(): void {
    editSession(reopenSession);
    const { sessionDrafts, updateSessionDraft } = drafts.getState();
    if (!hasTurns && !sessionDrafts[session.id]?.question) {
      updateSessionDraft(session.id, { question: session.title });
    }
    router.navigate(getSessionHref(session.id, hasTurns ? 'report' : 'ask'));
  }

  return (
    <Screen
      isFooterRaised
      header={
        <ScreenHeader
          title={formatUnitName(session) || getDisplayTitle(session)}
          subtitle={joinLabels(
            EQUIPMENT_LABELS[session.equipmentType],
            formatDateTime(session.createdAt),
          )}
        />
      }
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          <Row align="stretch">
            <Button
              label={hasTurns || session.status === 'resolved' ? 'Reopen' : 'Get diagnosis'}
              icon={isNarrow ? undefined : askIcon}
              variant="secondary"
              onPress={resumeSession}
              style={styles.action}
            />
            <Button
              label="Export PDF"
              icon={isNarrow ? undefined : 'document-text-outline'}
              isLoading={isSharing}
              onPress={sharePdf}
              style={styles.action}
            />
          </Row>
        </>
      }
    >
      {session.conflictOfId && (
        <Notice
          icon="copy-outline"
          title={CONFLICT_COPY_LABEL}
          message="This session was edited on two phones at once, so both versions were kept. Move over what you need, then delete this one."
        />
      )}
      <StatusControl session={session} />
      <Timeline session={session} />
      <SessionNotes session={session} />
      <SessionActions session={session} onShareText={shareText} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1, paddingHorizontal: spacing.xs } });
