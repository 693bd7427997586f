import type { ReactElement } from 'react';

import { Disclaimer } from '@/components/common/Disclaimer';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { EvidenceList } from '@/components/evidence/EvidenceList';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { PartialAnswer } from '@/components/working/PartialAnswer';
import { TurnFailureNotice } from '@/components/working/TurnFailureNotice';
import { getPendingEvidence, getTurnEvidence } from '@/domain/evidence';
import { formatSessionSubtitle } from '@/domain/equipmentUnits';
import { lightTheme, ThemeContext } from '@/theme/ThemeContext';

import { AnswerSections } from './AnswerSections';
import { QuestionQuote } from './QuestionQuote';
import { RefusalCard } from './RefusalCard';
import { ReportFooter } from './ReportFooter';
import { ReportLinks } from './ReportLinks';
import { TurnPager } from './TurnPager';
import type { TurnProps } from './TurnProps';

export function ReportScreen({ session, turn }: TurnProps): ReactElement {
  const isNewest = turn.index === session.turns.length - 1;
  return (
    <Screen
      isFooterRaised
      header={
        <>
          <ScreenHeader
            title="Report"
            subtitle={formatSessionSubtitle(session)}
            accessory={
              // The indigo palette has one color for Open and Diagnosed.
              <ThemeContext value={lightTheme}>
                <StatusBadge status={session.status} />
              </ThemeContext>
            }
          />
          <OfflineBanner />
        </>
      }
      footer={<ReportFooter session={session} turn={turn} />}
    >
      <TurnPager turnIndex={turn.index} turnCount={session.turns.length} />
      <QuestionQuote question={turn.question} />
      {turn.state === 'complete' && <AnswerSections session={session} turn={turn} />}
      {turn.state === 'refused' && <RefusalCard session={session} turn={turn} />}
      {turn.state === 'failed' && (
        <>
          <TurnFailureNotice turn={turn} />
          <PartialAnswer text={turn.rawText} />
        </>
      )}
      <EvidenceList
        title="Evidence for this answer"
        evidence={getTurnEvidence(session, turn.index)}
      />
      {isNewest && (
        <EvidenceList title="Saved for your next request" evidence={getPendingEvidence(session)} />
      )}
      <ReportLinks session={session} turn={turn} />
      <Disclaimer />
    </Screen>
  );
}
