import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

interface SectionProps {
  title: string;
  /** Short text opposite the title, such as a count. */
  detail?: string;
  variant?: 'section' | 'overline';
  children?: ReactNode;
}

export function Section({
  title,
  detail,
  variant = 'section',
  children,
}: SectionProps): ReactElement {
  return (
    <Column style={{ marginTop: spacing.xs }}>
      <Row justify="space-between">
        <Text variant={variant} color={variant === 'section' ? 'text' : 'textMuted'} role="heading">
          {title}
        </Text>
        {detail && (
          <Text variant="label" color="textMuted">
            {detail}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}
