import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** The stored text of a failed turn. */
export function PartialAnswer({ text }: { text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Card>
      <Text variant="overline" color="textMuted" role="heading">
        Partial answer
      </Text>
      {text.split('\n').map((line, index) => (
        <Text key={index} variant={index === 0 ? 'bodyStrong' : 'body'} selectable>
          {line}
        </Text>
      ))}
    </Card>
  );
}
