import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EquipmentIcon } from '@/components/equipment/EquipmentIcon';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { formatListDate } from '@/domain/dates';
import { CONFLICT_COPY_LABEL } from '@/domain/labels';
import { getDisplayTitle, type Session } from '@/domain/session';
import { formatSessionSubtitle } from '@/domain/equipmentUnits';
import { useTheme } from '@/hooks/useTheme';
import { iconSizes, spacing } from '@/theme/tokens';

interface SessionCardProps extends ComponentProps<typeof Card> {
  session: Session;
}

export function SessionCard({ session, ...props }: SessionCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card} {...props}>
      <IconTile>
        <EquipmentIcon
          equipmentType={session.equipmentType}
          size={iconSizes.lg}
          color={colors.onPrimaryMuted}
        />
      </IconTile>
      <Column gap="xs" isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {getDisplayTitle(session)}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {formatSessionSubtitle(session)}
        </Text>
        <Row isWrapping>
          <StatusBadge status={session.status} />
          <Text variant="caption" color="textMuted">
            {formatListDate(session.createdAt)}
          </Text>
          {session.conflictOfId && <Badge label={CONFLICT_COPY_LABEL} icon="copy-outline" />}
        </Row>
      </Column>
      <Icon name="chevron-forward" size="sm" color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md,
  },
});
