import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Offer } from '@/domain/offer';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

/** Asks the app store each time the Paywall opens, because trial eligibility changes. */
export function useOffer(): UseQueryResult<Offer | null> {
  const { billing } = useAppContext().services;
  const isOnline = useAppStore('device', (state) => state.isOnline);
  return useQuery({
    queryKey: ['offer'],
    queryFn: () => billing.getOffer(),
    enabled: isOnline,
    staleTime: 0,
    gcTime: 0,
  });
}
