import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getSessionHref } from '@/hooks/routes';

import type { TurnProps } from './TurnProps';

export function ReportLinks({ session, turn }: TurnProps): ReactElement {
  const router = useRouter();
  return (
    <ListCard>
      {turn.state !== 'refused' && (
        <ListRow
          icon="chatbubble-outline"
          title="Ask another question"
          onPress={() => router.navigate(getSessionHref(session.id, 'ask'))}
        />
      )}
      <ListRow
        icon="create-outline"
        title="Findings and resolution"
        onPress={() => router.dismissTo(getSessionHref(session.id))}
      />
      <ListRow
        icon="flag-outline"
        title="Report this answer"
        onPress={() =>
          router.navigate(getSessionHref(session.id, 'feedback', { turn: turn.index }))
        }
      />
    </ListCard>
  );
}
