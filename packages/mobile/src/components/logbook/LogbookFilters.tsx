import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { STATUS_LABELS } from '@/domain/labels';
import type { StatusFilter } from '@/domain/search';
import { spacing } from '@/theme/tokens';

const FILTER_LABELS: Record<StatusFilter, string> = { all: 'All', ...STATUS_LABELS };

interface LogbookFiltersProps {
  query: string;
  status: StatusFilter;
  onChangeQuery: (query: string) => void;
  onChangeStatus: (status: StatusFilter) => void;
}

export function LogbookFilters({
  query,
  status,
  onChangeQuery,
  onChangeStatus,
}: LogbookFiltersProps): ReactElement {
  return (
    <Column>
      <TextField
        label="Search the logbook"
        isLabelHidden
        placeholder="Search symptom, site or fix"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        leading={<Icon name="search" color="textMuted" />}
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              label="Clear search"
              color="textMuted"
              onPress={() => onChangeQuery('')}
              style={styles.clear}
            />
          )
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipStrip}
        contentContainerStyle={styles.chipStripContent}
      >
        <Row role="radiogroup" aria-label="Status" style={styles.chips}>
          {(Object.keys(FILTER_LABELS) as StatusFilter[]).map((option) => (
            <Chip
              key={option}
              label={FILTER_LABELS[option]}
              isSelected={option === status}
              onPress={() => onChangeStatus(option)}
              style={styles.chip}
            />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
  chipStrip: { marginHorizontal: -spacing.lg },
  chipStripContent: { flexGrow: 1 },
  chips: { flexGrow: 1, paddingHorizontal: spacing.lg },
  chip: { flexGrow: 1, flexShrink: 0, paddingHorizontal: spacing.sm },
});
