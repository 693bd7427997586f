import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StatusFilter } from '@/domain/search';
import { useLogbookSessions } from '@/hooks/useLogbookSessions';
import { spacing } from '@/theme/tokens';

import { LogbookFilters } from './LogbookFilters';
import { LogbookList } from './LogbookList';

export function Logbook(): ReactElement {
  const sessions = useLogbookSessions();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  // The field shows each keystroke at once, and the list follows.
  const deferredQuery = useDeferredValue(query);

  const clearFilters = useCallback(() => {
    setQuery('');
    setStatus('all');
  }, []);

  return (
    <>
      <View style={styles.filters}>
        {sessions.length > 0 && (
          <LogbookFilters
            query={query}
            status={status}
            onChangeQuery={setQuery}
            onChangeStatus={setStatus}
          />
        )}
      </View>
      <LogbookList
        sessions={sessions}
        query={deferredQuery}
        status={status}
        onClearFilters={clearFilters}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
