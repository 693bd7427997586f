import type { ReactElement } from 'react';

import { HighlightCard } from '@/components/common/HighlightCard';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { DAILY_TYPE_LABELS, getHeadline, type DailyItem } from '@/domain/daily/items';
import { EQUIPMENT_LABELS } from '@/domain/labels';

import { DailyAnswer } from './DailyAnswer';
import { DAILY_TYPE_ICONS } from './dailyIcons';

export function DailyContent({ item }: { item: DailyItem }): ReactElement {
  const heading = `${DAILY_TYPE_LABELS[item.type]} · ${EQUIPMENT_LABELS[item.equipmentType]}`;
  return (
    <>
      <HighlightCard icon={DAILY_TYPE_ICONS[item.type]} heading={heading}>
        <Text variant="headline">{getHeadline(item)}</Text>
      </HighlightCard>
      {item.answer ? (
        <DailyAnswer date={item.date} answer={item.answer} />
      ) : (
        <Card>
          <Text>{item.body}</Text>
        </Card>
      )}
    </>
  );
}
