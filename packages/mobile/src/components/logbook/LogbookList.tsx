import { useState, type ReactElement } from 'react';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import type { SessionGroup } from '@/domain/logbookGroups';
import type { StatusFilter } from '@/domain/search';
import type { Session } from '@/domain/session';
import { useAppStore } from '@/hooks/useAppStore';
import { useLogbookGroups } from '@/hooks/useLogbookGroups';
import { useLogbookRefresh } from '@/hooks/useLogbookRefresh';
import { useTheme } from '@/hooks/useTheme';
import { sizes, spacing } from '@/theme/tokens';

import { LogbookEmptyState } from './LogbookEmptyState';
import { LogbookFilters } from './LogbookFilters';
import { LogbookStorageNotice } from './LogbookStorageNotice';
import { SessionRow } from './SessionRow';

function renderSession({ item }: { item: Session }): ReactElement {
  return <SessionRow session={item} />;
}

function renderGroupTitle({ section }: { section: SessionGroup }): ReactElement {
  return (
    <Text variant="overline" color="textMuted" role="heading" style={styles.groupTitle}>
      {section.title}
    </Text>
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function LogbookList(): ReactElement {
  const { colors } = useTheme();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const { groups, sessionCount } = useLogbookGroups(query, status);
  const { isRefreshing, refreshLogbook } = useLogbookRefresh();
  const hasFailed = useAppStore('logbook', (state) => state.loadState === 'failed');

  function clearFilters(): void {
    setQuery('');
    setStatus('all');
  }

  return (
    <SectionList
      sections={groups}
      keyExtractor={(session) => session.id}
      renderItem={renderSession}
      renderSectionHeader={renderGroupTitle}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <LogbookStorageNotice />
          <SyncNotice />
          {sessionCount > 0 && (
            <LogbookFilters
              query={query}
              status={status}
              onChangeQuery={setQuery}
              onChangeStatus={setStatus}
            />
          )}
        </Column>
      }
      ListEmptyComponent={
        hasFailed ? null : (
          <LogbookEmptyState isFiltered={sessionCount > 0} onClearFilters={clearFilters} />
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
      stickySectionHeadersEnabled={false}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    // The last row scrolls clear of the floating button.
    paddingBottom: sizes.primaryButton + spacing.xxl,
  },
  header: { paddingTop: spacing.lg },
  groupTitle: { marginTop: spacing.lg, marginBottom: spacing.sm },
  separator: { height: spacing.md },
});
