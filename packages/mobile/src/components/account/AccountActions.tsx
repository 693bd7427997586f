import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccountActions } from '@/hooks/useAccountActions';
import { useAppStore } from '@/hooks/useAppStore';

export function AccountActions(): ReactElement {
  const { signOut, deleteAccount, isSigningOut, isDeleting, deletionError } = useAccountActions();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const hasToken = useAppStore('account', (state) => state.token !== null);

  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outline"
        disabled={isDeleting}
        isLoading={isSigningOut}
        onPress={() => void signOut()}
      />
      <Section title="Leaving for good" variant="overline">
        <Card>
          <Text color="textSecondary">
            Deleting your account erases it and your whole logbook. It doesn’t cancel a
            subscription: cancel that under Manage subscription.
          </Text>
          {deletionError && <Notice tone="danger" message={deletionError} />}
          {!isOnline && <Notice message="Deleting your account needs internet." />}
          {isOnline && !hasToken && <Notice message="Sign in again to delete your account." />}
          <Button
            label="Delete account"
            icon="trash-outline"
            variant="danger"
            size="md"
            disabled={!isOnline || !hasToken || isSigningOut}
            isLoading={isDeleting}
            onPress={() => void deleteAccount()}
          />
        </Card>
      </Section>
    </>
  );
}
