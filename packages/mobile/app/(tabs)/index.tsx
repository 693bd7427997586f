import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ConsoleForm } from '@/components/console/ConsoleForm';
import { ConsoleSubmitButton } from '@/components/console/ConsoleSubmitButton';
import { EntitlementBadge } from '@/components/console/EntitlementBadge';
import { UnsavedSessions } from '@/components/console/UnsavedSessions';
import { DailyCard } from '@/components/daily/DailyCard';
import { UnitHistory } from '@/components/unit/UnitHistory';
import { useAppStore } from '@/hooks/useAppStore';

export default function ConsoleScreen(): ReactElement {
  const unit = useAppStore('drafts', (state) => state.unit);
  const kind = useAppStore('drafts', (state) => state.kind);
  return (
    <Screen
      isTab
      header={
        <>
          <ScreenHeader variant="tab" title="Hoistwise" accessory={<EntitlementBadge />} />
          <OfflineBanner />
        </>
      }
      footer={<ConsoleSubmitButton />}
    >
      <DailyCard />
      <ConsoleForm />
      <UnitHistory unit={unit} kind={kind} />
      <UnsavedSessions />
    </Screen>
  );
}
