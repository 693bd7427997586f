import type { components } from '@/api/generated/schema';

export type User = components['schemas']['User'];

export type Entitlement = 'pro' | 'free' | 'none';

interface AccountFacts {
  user: User | null;
  freeDiagnosisUsed: boolean;
}

/** A cached `proActive` stops counting once its expiry has passed. */
export function isProActive(user: User | null, now: Date): boolean {
  if (!user?.proActive) return false;
  return !user.proExpiresAt || Date.parse(user.proExpiresAt) > now.getTime();
}

export function getEntitlement({ user, freeDiagnosisUsed }: AccountFacts, now: Date): Entitlement {
  if (isProActive(user, now)) return 'pro';
  return freeDiagnosisUsed || user?.freeDiagnosisUsed ? 'none' : 'free';
}
