import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IndigoScreen } from '@/components/common/IndigoScreen';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { EquipmentAnimation } from '@/components/equipment/EquipmentAnimation';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { EQUIPMENT_LABELS, KIND_TEXT } from '@/domain/labels';
import type { Session } from '@/domain/session';
import { joinLabels } from '@/domain/text';
import { useAppStore } from '@/hooks/useAppStore';
import { useDrawingHeight } from '@/hooks/useDrawingHeight';
import { useGoBack } from '@/hooks/useGoBack';
import { ReduceMotionContext, useReduceMotion } from '@/hooks/useReduceMotion';
import { useTurnRetry } from '@/hooks/useTurnRetry';
import { useWorkingNavigation } from '@/hooks/useWorkingNavigation';
import { BAR_MAX_FONT_SCALE, spacing } from '@/theme/tokens';

import { AnswerSkeleton } from './AnswerSkeleton';
import { CancelButton } from './CancelButton';
import { PartialAnswer } from './PartialAnswer';
import { RetryButton } from './RetryButton';
import { StreamedLines } from './StreamedLines';
import { StreamingStatus } from './StreamingStatus';
import { TurnFailureNotice } from './TurnFailureNotice';

export function WorkingScreen({ session }: { session: Session }): ReactElement {
  const { kind, equipmentType, driveType } = session;
  const turn = session.turns.at(-1);
  const hasFailed = turn?.state === 'failed';
  const lines = useAppStore('turn', (state) => state.lines);
  const retry = useTurnRetry(session.id);
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const drawingHeight = useDrawingHeight(0.35);
  const isReduceMotionEnabled = useReduceMotion();
  const scrollRef = useRef<ScrollView>(null);
  useWorkingNavigation(session, retry.run);

  useEffect(() => {
    if (!hasFailed) scrollRef.current?.scrollToEnd({ animated: !isReduceMotionEnabled });
  }, [lines.length, hasFailed, isReduceMotionEnabled]);

  return (
    <IndigoScreen
      scrollRef={scrollRef}
      header={
        <View style={{ paddingTop: insets.top }}>
          <Column gap="xs" style={styles.header}>
            <Text
              variant="overline"
              color="accent"
              role="heading"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {joinLabels(
                hasFailed ? 'Stopped' : KIND_TEXT[kind].progressLabel,
                EQUIPMENT_LABELS[equipmentType],
              )}
            </Text>
            <Text variant="section" numberOfLines={3} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {turn?.question}
            </Text>
          </Column>
          {hasFailed && <OfflineBanner />}
        </View>
      }
      footer={
        hasFailed ? (
          <Row>
            <Button label="Close" variant="outline" onPress={goBack} style={styles.close} />
            <RetryButton retry={retry} />
          </Row>
        ) : (
          <>
            <StreamingStatus hasLines={lines.length > 0} />
            <CancelButton onPress={goBack} />
          </>
        )
      }
    >
      {!(hasFailed && turn.rawText) && (
        <ReduceMotionContext value={isReduceMotionEnabled || hasFailed}>
          <EquipmentAnimation
            equipmentType={equipmentType}
            driveType={driveType}
            height={drawingHeight}
          />
        </ReduceMotionContext>
      )}
      {hasFailed && <TurnFailureNotice turn={turn} />}
      {lines.length > 0 && <StreamedLines kind={kind} lines={lines} />}
      {!hasFailed && lines.length === 0 && <AnswerSkeleton kind={kind} />}
      {hasFailed && lines.length === 0 && <PartialAnswer text={turn.rawText} />}
    </IndigoScreen>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.xs },
  close: { paddingHorizontal: spacing.xxl },
});
