import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionLoader } from '@/components/common/SessionLoader';
import { FeedbackSheet } from '@/components/report/FeedbackSheet';
import { getSessionHref } from '@/hooks/routes';

export default function FeedbackRoute(): ReactElement {
  const params = useLocalSearchParams<{ turn: string }>();
  return (
    <SessionLoader>
      {(session) => {
        const turn = session.turns[Number(params.turn)];
        return turn ? (
          <FeedbackSheet turn={turn} />
        ) : (
          <Redirect href={getSessionHref(session.id)} />
        );
      }}
    </SessionLoader>
  );
}
