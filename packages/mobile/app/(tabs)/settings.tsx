import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AccountCard } from '@/components/account/AccountCard';
import { Disclaimer } from '@/components/common/Disclaimer';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { DailySettings } from '@/components/settings/DailySettings';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { VoiceAndDisplaySettings } from '@/components/settings/VoiceAndDisplaySettings';
import { LegalLinks } from '@/components/subscription/LegalLinks';
import { SubscriptionSection } from '@/components/subscription/SubscriptionSection';
import { Text } from '@/components/ui/Text';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen isTab header={<ScreenHeader title="Settings" variant="tab" />}>
      <AccountCard />
      <DailySettings />
      <VoiceAndDisplaySettings />
      <SubscriptionSection />
      <PrivacySettings />
      <Disclaimer />
      <LegalLinks />
      <Text variant="caption" color="textMuted" isCentered>
        Hoistwise {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
