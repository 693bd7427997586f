import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { LoadingState } from '@/components/common/LoadingState';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';

interface LogbookEmptyStateProps {
  /** Whether sessions exist that the search or the status filter hides. */
  isFiltered: boolean;
  onClearFilters: () => void;
}

/** Says why the list has no rows. */
export function LogbookEmptyState({
  isFiltered,
  onClearFilters,
}: LogbookEmptyStateProps): ReactElement {
  const router = useRouter();
  const isLoading = useAppStore('logbook', (state) => state.loadState === 'loading');
  const isFirstSync = useAppStore(
    'sync',
    (state) => state.isSyncing && !state.hasSynced && state.failureCount === 0,
  );
  if (isLoading) return <LoadingState message="Opening your logbook…" />;

  if (isFiltered) {
    return (
      <EmptyState
        icon="search"
        title="No matching sessions"
        message="Try fewer words, or another status."
      >
        <Button label="Show all sessions" variant="secondary" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (isFirstSync) return <LoadingState message="Getting your logbook…" />;
  return (
    <EmptyState icon="book-outline" title="No sessions yet. Start from the Console.">
      <Button label="Go to the Console" variant="secondary" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
