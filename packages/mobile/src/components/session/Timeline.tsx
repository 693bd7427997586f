import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EVIDENCE_ICONS } from '@/components/evidence/EvidenceList';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCalculationResult } from '@/domain/calculation';
import { formatEvidenceValue, getEvidenceTitle } from '@/domain/evidence';
import { KIND_TEXT, REFUSAL_TITLE } from '@/domain/labels';
import type { Evidence, RequestKind, Session, Turn } from '@/domain/session';
import { joinLabels } from '@/domain/text';
import { createTimeline } from '@/domain/timeline';
import { countDoneChecks } from '@/domain/turns';
import { getSessionHref } from '@/hooks/routes';
import { useTheme } from '@/hooks/useTheme';
import { borderWidths, radius, sizes, spacing } from '@/theme/tokens';

function summarizeTurn(turn: Turn): string {
  if (turn.state === 'refused') return `Refused. ${REFUSAL_TITLE}.`;
  if (turn.state !== 'complete') return 'This answer didn’t finish.';
  return joinLabels(
    turn.calculation && formatCalculationResult(turn.calculation),
    turn.likelyCause,
  );
}

function summarizeChecks(turn: Turn, kind: RequestKind): string {
  const abnormalCount = turn.checks.filter((check) => check.result === 'abnormal').length;
  const noun = KIND_TEXT[kind].checksHeading.toLowerCase();
  return joinLabels(
    `${countDoneChecks(turn)} of ${turn.checks.length} ${noun} done`,
    abnormalCount > 0 ? `${abnormalCount} abnormal` : null,
  );
}

function TurnSummary({
  turn,
  title,
  kind,
}: {
  turn: Turn;
  title: string;
  kind: RequestKind;
}): ReactElement {
  const router = useRouter();
  return (
    <Touchable
      accessibilityHint="Opens the report"
      onPress={() =>
        router.navigate(getSessionHref(turn.sessionId, 'report', { turn: turn.index }))
      }
      style={styles.turn}
    >
      <Column gap="xxs" isFlexible>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        <Text color="textSecondary" numberOfLines={4}>
          {summarizeTurn(turn)}
        </Text>
        {turn.checks.length > 0 && (
          <Text variant="caption" color="textMuted">
            {summarizeChecks(turn, kind)}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" size="sm" color="textMuted" />
    </Touchable>
  );
}

function EvidenceSummary({ evidence }: { evidence: Evidence }): ReactElement {
  const isMeasurement = evidence.kind === 'measurement';
  return (
    <Column gap="xxs">
      <Text variant="bodyStrong">{getEvidenceTitle(evidence)}</Text>
      <Text
        variant={isMeasurement ? 'headline' : 'body'}
        color={isMeasurement ? 'text' : 'textSecondary'}
        selectable
      >
        {formatEvidenceValue(evidence)}
      </Text>
    </Column>
  );
}

export function Timeline({ session }: { session: Session }): ReactElement | null {
  const { colors } = useTheme();
  const entries = createTimeline(session);
  if (entries.length === 0) return null;

  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        const isTurn = entry.type === 'turn';
        return (
          <Row key={entry.id} gap="md" align="stretch">
            <Column gap="xs" style={styles.rail}>
              <View
                style={[
                  styles.marker,
                  { backgroundColor: isTurn ? colors.primary : colors.accent },
                ]}
              >
                <Icon
                  name={isTurn ? 'chatbubble' : EVIDENCE_ICONS[entry.evidence.kind]}
                  size="xs"
                  color="onStatus"
                />
              </View>
              {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </Column>
            <Column isFlexible style={!isLast && styles.entry}>
              {isTurn ? (
                <TurnSummary turn={entry.turn} title={entry.title} kind={session.kind} />
              ) : (
                <EvidenceSummary evidence={entry.evidence} />
              )}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  rail: { alignItems: 'center' },
  marker: {
    width: sizes.marker,
    height: sizes.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: borderWidths.thick },
  entry: { paddingBottom: spacing.md },
  turn: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
