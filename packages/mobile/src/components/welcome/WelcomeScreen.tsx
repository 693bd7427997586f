import type { ReactElement } from 'react';

import { IndigoScreen } from '@/components/common/IndigoScreen';
import { EquipmentAnimation } from '@/components/equipment/EquipmentAnimation';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/hooks/useAppStore';
import { useDrawingHeight } from '@/hooks/useDrawingHeight';
import { useWindowSize } from '@/hooks/useWindowSize';

const STATEMENTS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'construct',
    title: 'For qualified mechanics',
    detail: 'It doesn’t replace your judgment, and it never helps defeat a safety device.',
  },
  {
    icon: 'sparkles',
    title: 'Answers are AI-generated',
    detail:
      'They can be wrong. Verify them against the equipment, its documentation and your training.',
  },
  {
    icon: 'cloud-upload',
    title: 'Text and audio go to an AI service',
    detail:
      'That covers your questions, dictation, readings and notes from earlier visits to the unit.',
  },
];

/** States the terms of the assistant and records the user's consent or refusal. */
export function WelcomeScreen({ onAnswer }: { onAnswer?: () => void }): ReactElement {
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);
  const drawingHeight = useDrawingHeight(0.26);
  const { isShort } = useWindowSize();

  function saveConsent(aiConsent: 'granted' | 'declined'): void {
    updateSettings({ aiConsent });
    onAnswer?.();
  }

  return (
    <IndigoScreen>
      {!isShort && <EquipmentAnimation equipmentType="elevator" height={drawingHeight} />}
      <Text variant="title" role="heading" isCentered>
        Welcome to Hoistwise
      </Text>
      {STATEMENTS.map(({ icon, title, detail }) => (
        <Row key={title} gap="md" align="flex-start">
          <Icon name={icon} color="accent" />
          <Column gap="xxs" isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text color="textSecondary">{detail}</Text>
          </Column>
        </Row>
      ))}
      {/* In the content, not a footer, so that nobody agrees to a statement that is out of sight. */}
      <Column gap="xs" style={{ marginTop: 'auto' }}>
        <Button label="Agree and continue" onPress={() => saveConsent('granted')} />
        <Button
          label="Not now, just the Logbook and Daily"
          variant="ghost"
          size="md"
          onPress={() => saveConsent('declined')}
        />
      </Column>
    </IndigoScreen>
  );
}
