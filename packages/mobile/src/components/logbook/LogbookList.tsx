import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { FlatList, Keyboard, RefreshControl, StyleSheet } from 'react-native';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { createLogbookRows, type LogbookRow } from '@/domain/logbookRows';
import { filterSessions, type StatusFilter } from '@/domain/search';
import type { Session } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';
import { useLogbookRefresh } from '@/hooks/useLogbookRefresh';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { sizes, spacing } from '@/theme/tokens';

import { LogbookEmptyState } from './LogbookEmptyState';
import { LogbookStorageNotice } from './LogbookStorageNotice';
import { SessionRow } from './SessionRow';

const NOTICES = (
  <Column>
    <LogbookStorageNotice />
    <SyncNotice />
  </Column>
);

function renderRow({ item }: { item: LogbookRow }): ReactElement {
  return (
    <Column style={styles.row}>
      {item.groupTitle && (
        <Text variant="overline" color="textMuted" role="heading" style={styles.groupTitle}>
          {item.groupTitle}
        </Text>
      )}
      <SessionRow session={item.session} />
    </Column>
  );
}

/** Keyed by index, so that a search updates the mounted rows. Mounting a swipeable row is slow. */
function getRowKey(_row: LogbookRow, index: number): string {
  return String(index);
}

interface LogbookListProps {
  sessions: Session[];
  query: string;
  status: StatusFilter;
  onClearFilters: () => void;
}

export const LogbookList = memo(function LogbookList({
  sessions,
  query,
  status,
  onClearFilters,
}: LogbookListProps): ReactElement {
  const { colors } = useTheme();
  const rows = createLogbookRows(filterSessions(sessions, query, status), parseISO(useToday()));
  const { isRefreshing, refreshLogbook } = useLogbookRefresh();
  const hasFailed = useAppStore('logbook', (state) => state.loadState === 'failed');

  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ListHeaderComponent={NOTICES}
      ListEmptyComponent={
        hasFailed ? null : (
          <LogbookEmptyState isFiltered={sessions.length > 0} onClearFilters={onClearFilters} />
        )
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshLogbook}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      initialNumToRender={7}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    // The last row scrolls clear of the floating button.
    paddingBottom: sizes.primaryButton + spacing.xxl,
  },
  row: { marginBottom: spacing.md },
  groupTitle: { marginTop: spacing.sm },
});
