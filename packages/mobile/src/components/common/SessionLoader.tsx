import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Session } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { selectSession } from '@/stores/logbook.store';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface SessionLoaderProps {
  children: (session: Session) => ReactElement;
}

/** Renders `children` with the session of the route's `id`, or the loading or missing state. */
export function SessionLoader({ children }: SessionLoaderProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const session = useAppStore('logbook', (state) => selectSession(state, id));
  const isLoading = useAppStore('logbook', (state) => state.loadState === 'loading');
  const goBack = useGoBack();
  if (session) return children(session);

  return (
    <Screen header={<ScreenHeader title="Session" />}>
      {isLoading ? (
        <LoadingState message="Opening your logbook…" />
      ) : (
        <EmptyState
          icon="document-outline"
          title="This session isn’t here"
          message="It may have been deleted, on this phone or another one."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
