import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsSignInExpired } from '@/stores/account.store';

export function ExpiredSignInNotice(): ReactElement | null {
  const router = useRouter();
  const isExpired = useAppStore('account', selectIsSignInExpired);
  if (!isExpired) return null;

  return (
    <Notice tone="accent" message="Your logbook is safe on this phone, but it isn’t syncing.">
      <Button label="Sign in again" size="md" onPress={() => router.navigate('/sign-in')} />
    </Notice>
  );
}
