import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/common/SessionLoader';
import { ReportScreen } from '@/components/report/ReportScreen';
import { getSessionHref } from '@/hooks/routes';

/** Shows the turn at the `turn` index, or the newest. */
export default function ReportRoute(): ReactElement {
  const params = useLocalSearchParams<{ turn?: string }>();
  return (
    <SessionLoader>
      {(session) => {
        const turn = session.turns[Number(params.turn)] ?? session.turns.at(-1);
        if (!turn) return <Redirect href={getSessionHref(session.id)} />;
        return <ReportScreen key={turn.id} session={session} turn={turn} />;
      }}
    </SessionLoader>
  );
}
