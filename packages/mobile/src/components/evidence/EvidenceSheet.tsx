import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Sheet } from '@/components/common/Sheet';
import { DictationBar } from '@/components/dictation/DictationBar';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { getTurnCapacityError } from '@/domain/capacity';
import { getPendingEvidence } from '@/domain/evidence';
import type { Session } from '@/domain/session';
import { getCurrentQuestion, hasUnsentEvidenceOrChecks } from '@/domain/turns';
import { useAppStore } from '@/hooks/useAppStore';
import { useEvidenceForm } from '@/hooks/useEvidenceForm';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useTurnSubmission } from '@/hooks/useTurnSubmission';

import { EvidenceList } from './EvidenceList';
import { MeasurementFields } from './MeasurementFields';

const EVIDENCE_KIND_LABELS = { observation: 'Observation', measurement: 'Measurement' };

export function EvidenceSheet({ session }: { session: Session }): ReactElement {
  const form = useEvidenceForm(session);
  const { draft, errors, updateDraft, saveDraft } = form;
  const { submitTurn } = useTurnSubmission();
  const goBack = useGoBack();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const isDictating = useAppStore('device', (state) => state.isDictating);
  const question = getCurrentQuestion(session);
  const turnCapacityError = getTurnCapacityError(session);
  const canSend = isOnline && question !== undefined && !turnCapacityError;

  const submission = useExclusiveAction(async () => {
    if (!saveDraft({ isEmptyAllowed: hasUnsentEvidenceOrChecks(session) })) return;
    if (canSend) await submitTurn(session.id, question);
    else goBack();
  });

  return (
    <Sheet
      title="Add evidence"
      banner={question !== undefined && <OfflineBanner />}
      footer={
        <Button
          label={canSend ? 'Narrow the answer' : 'Save evidence'}
          trailingIcon={canSend ? 'arrow-forward' : undefined}
          disabled={isDictating}
          isLoading={submission.isRunning}
          onPress={() => void submission.run()}
        />
      }
    >
      {form.capacityError && <Notice tone="danger" message={form.capacityError} />}
      {turnCapacityError && <Notice message={turnCapacityError} />}
      {draft.followUpQuestion ? (
        <Notice tone="primary" icon="help-circle" message={draft.followUpQuestion} />
      ) : null}
      <SegmentedControl
        label="Evidence type"
        options={EVIDENCE_KIND_LABELS}
        value={draft.kind}
        disabled={isDictating}
        onChange={(kind) => updateDraft({ kind })}
      />
      {draft.kind === 'measurement' ? (
        <MeasurementFields form={form} />
      ) : (
        <TextField
          multiline
          label={draft.followUpQuestion ? 'Your answer' : 'What did you notice?'}
          placeholder="What you saw, heard or found in the fault log"
          value={draft.note}
          error={errors.note}
          onChangeText={(note) => updateDraft({ note })}
          footer={<DictationBar onTranscript={form.appendNote} />}
        />
      )}
      <Button
        label="Save and add another"
        icon="add"
        variant="secondary"
        size="md"
        disabled={isDictating}
        onPress={() => saveDraft({ isEmptyAllowed: false })}
      />
      <EvidenceList
        title="Saved for your next request"
        evidence={getPendingEvidence(session)}
        isEditable
      />
    </Sheet>
  );
}
