import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { LogbookList } from '@/components/logbook/LogbookList';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Button } from '@/components/ui/Button';

export default function LogbookScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen
      isTab
      isScrollable={false}
      header={<ScreenHeader variant="tab" title="Logbook" accessory={<SyncIndicator />} />}
      footer={
        <Button
          label="Log a job"
          icon="add"
          size="md"
          onPress={() => router.navigate('/log-job')}
        />
      }
    >
      <LogbookList />
    </Screen>
  );
}
