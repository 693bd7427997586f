import { useState, type ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** A longer question would push the answer down the screen. */
const MAX_EXPANDED_LENGTH = 160;

/** The question of a turn. A long one is collapsed until it is tapped. */
export function QuestionQuote({ question }: { question: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = question.length > MAX_EXPANDED_LENGTH;
  const quote = (
    <Text color="textSecondary" numberOfLines={isCollapsible && !isExpanded ? 2 : undefined}>
      “{question}”
    </Text>
  );
  if (!isCollapsible) return quote;

  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {quote}
      <Text variant="label" color="primary" aria-hidden>
        {isExpanded ? 'Show less' : 'Show all'}
      </Text>
    </Touchable>
  );
}
