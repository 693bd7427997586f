import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

export function PrivacySettings(): ReactElement {
  const router = useRouter();
  const { confirmDialog } = useAppContext().services;
  const { aiConsent, updateSettings } = useAppStore('settings', (state) => state);
  const hasConsent = aiConsent === 'granted';

  const withdrawConsent = useExclusiveAction(async () => {
    const isConfirmed = await confirmDialog.requestConfirmation({
      title: 'Stop sending to the AI service?',
      message:
        'New answers and dictation stop until you agree again. The Logbook and the Daily keep working.',
      confirmLabel: 'Withdraw consent',
      isDestructive: true,
    });
    if (isConfirmed) updateSettings({ aiConsent: 'declined' });
  });

  return (
    <Section title="Privacy" variant="overline">
      <ListCard>
        <ListRow
          icon="sparkles-outline"
          title="AI consent"
          subtitle={
            hasConsent
              ? 'Given. Your text and audio go to an AI service.'
              : 'Not given. Nothing goes to the AI service.'
          }
          accessory={
            <Text variant="label" color="primary">
              {hasConsent ? 'Withdraw' : 'Review'}
            </Text>
          }
          onPress={() => (hasConsent ? void withdrawConsent.run() : router.navigate('/welcome'))}
        />
      </ListCard>
    </Section>
  );
}
