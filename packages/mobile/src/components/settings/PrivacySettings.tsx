import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/common/Section';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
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
          title={hasConsent ? 'Withdraw AI consent' : 'Review AI consent'}
          subtitle={
            hasConsent
              ? 'You agreed to send text and audio to an AI service.'
              : 'You haven’t agreed, so nothing goes to the AI service.'
          }
          onPress={() => (hasConsent ? void withdrawConsent.run() : router.navigate('/welcome'))}
        />
      </ListCard>
    </Section>
  );
}
