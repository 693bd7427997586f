import type { ReactElement } from 'react';

import { EquipmentAnimation } from '@/components/equipment/EquipmentAnimation';
import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDrawingHeight } from '@/hooks/useDrawingHeight';
import { useWindowSize } from '@/hooks/useWindowSize';
import { spacing } from '@/theme/tokens';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'infinite', text: 'Unlimited diagnoses, how-tos and calculations' },
  { icon: 'speedometer', text: 'Answers narrowed by your readings' },
  { icon: 'mic', text: 'Dictate every question with your gloves on' },
];

export function ProSummary(): ReactElement {
  const drawingHeight = useDrawingHeight(0.2);
  const { isShort } = useWindowSize();
  return (
    <Column gap="md" style={{ marginBottom: spacing.xs }}>
      {!isShort && <EquipmentAnimation equipmentType="elevator" height={drawingHeight} />}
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
