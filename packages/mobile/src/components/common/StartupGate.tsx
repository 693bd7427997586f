import { useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAppContext } from '@/hooks/useAppContext';
import { useDeviceMonitor } from '@/hooks/useDeviceMonitor';
import { loadStores, startStores } from '@/stores/createStores';

import { EmptyState } from './EmptyState';
import { IndigoScreen } from './IndigoScreen';

/** Keeps the splash screen up until the stores are loaded, then renders `children`. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { stores, services } = useAppContext();
  useDeviceMonitor();
  const { isPending, isSuccess, error, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadStores(stores).then(() => true),
    staleTime: Infinity,
  });

  useEffect(() => {
    if (!isPending) SplashScreen.hide();
  }, [isPending]);

  useEffect(() => (isSuccess ? startStores(stores) : undefined), [isSuccess, stores]);

  useEffect(() => {
    if (error) services.errorReporter.reportError(error);
  }, [error, services]);

  if (isPending) return null;
  if (isSuccess) return <>{children}</>;
  return (
    <IndigoScreen>
      <EmptyState
        icon="alert-circle"
        title="Hoistwise can’t read this phone’s storage"
        message="Nothing was changed. Try again, or restart the phone."
      >
        <Button label="Try again" onPress={() => void refetch()} />
      </EmptyState>
    </IndigoScreen>
  );
}
