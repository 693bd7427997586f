import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Disclaimer } from '@/components/common/Disclaimer';
import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { DailyContent } from '@/components/daily/DailyContent';
import { PermissionOffer } from '@/components/daily/PermissionOffer';
import { RecentDailyList } from '@/components/daily/RecentDailyList';
import { getDailyItem, isDateKey } from '@/domain/daily/items';

export default function DailyScreen(): ReactElement {
  const { date } = useLocalSearchParams<{ date: string }>();
  if (!isDateKey(date)) return <NotFoundScreen />;

  return (
    <Screen
      header={<ScreenHeader title="Daily" subtitle={format(parseISO(date), 'EEEE, MMMM d')} />}
    >
      <DailyContent item={getDailyItem(date)} />
      <PermissionOffer isDismissible />
      <RecentDailyList openDate={date} />
      <Disclaimer />
    </Screen>
  );
}
