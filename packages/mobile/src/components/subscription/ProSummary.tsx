import type { ReactElement } from 'react';

import { EquipmentAnimation } from '@/components/equipment/EquipmentAnimation';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDrawingHeight } from '@/hooks/useDrawingHeight';

/** Below this, the drawing would push Subscribe off the screen. */
const MIN_DRAWING_HEIGHT = 160;

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'infinite', text: 'Unlimited diagnoses, how-tos and calculations' },
  { icon: 'speedometer', text: 'Answers narrowed by your readings' },
  { icon: 'mic', text: 'Dictate every question with your gloves on' },
];

export function ProSummary(): ReactElement {
  const drawingHeight = useDrawingHeight(0.22);
  return (
    <Column gap="md">
      {drawingHeight >= MIN_DRAWING_HEIGHT && (
        <EquipmentAnimation equipmentType="elevator" height={drawingHeight} />
      )}
      <Text variant="title" role="heading" isCentered>
        Hoistwise{' '}
        <Text variant="title" color="accent">
          Pro
        </Text>
      </Text>
      {BENEFITS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <Icon name={icon} color="accent" />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
