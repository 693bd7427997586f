import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { DAILY_TYPE_LABELS, listRecentItems } from '@/domain/daily/items';
import { useToday } from '@/hooks/useToday';

import { DAILY_TYPE_ICONS } from './dailyIcons';

/** The past week's items, other than the one on screen. */
export function RecentDailyList({ openDate }: { openDate: string }): ReactElement {
  const router = useRouter();
  const today = useToday();
  const items = listRecentItems(today).filter(({ date }) => date !== openDate);

  return (
    <Section title={openDate === today ? 'Earlier this week' : 'More from this week'}>
      <ListCard>
        {items.map(({ date, type, title }) => {
          const dayLabel = date === today ? 'Today' : format(parseISO(date), 'EEE, MMM d');
          return (
            <ListRow
              key={date}
              icon={DAILY_TYPE_ICONS[type]}
              title={title}
              subtitle={`${dayLabel} · ${DAILY_TYPE_LABELS[type]}`}
              onPress={() => router.replace(`/daily/${date}`)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
