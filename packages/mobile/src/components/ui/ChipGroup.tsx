import type { ReactElement, ReactNode } from 'react';

import { Column } from './Column';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Text } from './Text';

interface ChipGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A labelled form field whose options are chips. */
export function ChipGroup({ label, error, children }: ChipGroupProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <FieldError error={error} />
      <Row role="radiogroup" aria-label={label} isWrapping>
        {children}
      </Row>
    </Column>
  );
}
