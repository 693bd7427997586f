import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function Footnote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} size="sm" color="textMuted" />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}
